import type { ImageAssetName } from '../assets/bundledAssets';
import type { Point, Rect } from '../layout/geometry';
import type { TextBox } from '../layout/SlideLayout';
import type { TextMeasurer } from '../layout/TextMeasurer';
import type { BLEND_MODES } from './skiaEnums';

export type BlendMode = keyof typeof BLEND_MODES;

export type Gradient = { colors: string[] } & (
  { kind: 'linear'; start: Point; end: Point } | { kind: 'radial'; center: Point; radius: number }
);

/** How a shape is painted. It is filled unless `strokeWidth` is set. */
export interface PaintSpec {
  color?: string;
  gradient?: Gradient;
  /** An image with an alpha channel, tiled mirrored, that replaces the paint's color. */
  mask?: ImageAssetName;
  opacity?: number;
  strokeWidth?: number;
  hasRoundCaps?: boolean;
  /** The lengths of a dash and of a gap. */
  dash?: [number, number];
  /** The Gaussian sigma of the shape's edge. */
  blur?: number;
  blendMode?: BlendMode;
}

/** How a group of drawings is composited. A layer costs a buffer, so give `bounds` where they are known. */
export interface LayerSpec {
  bounds?: Rect;
  opacity?: number;
  /** A Gaussian sigma. */
  blur?: number;
  /** Replaces every color in the layer. */
  tint?: string;
  /** A 4 by 5 row-major matrix over red, green, blue and alpha. */
  colorMatrix?: number[];
  shadow?: { offset: Point; blur: number; color: string };
  blendMode?: BlendMode;
}

/** Applied to the drawing in this order: scale, then rotation in clockwise degrees about `pivot`, then offset. */
export interface Transform {
  offset?: Point;
  rotation?: number;
  pivot?: Point;
  scale?: Point;
}

/** Shaped text is cached for each value, so vary opacity with a layer, not with `color`. */
export interface TextPaint {
  color: string;
  /** The width, in em, of a stroke added around the glyphs. */
  outline?: number;
  offset?: Point;
}

export interface PhotoSource {
  imageId: string;
  /** `small` is a reduced copy for dish rows, where many photos share a slide. */
  variant: 'small' | 'full';
}

export interface PhotoOptions {
  /** Shifts the photo. Its mirror image fills the space that it leaves. */
  offset?: Point;
  /** Limits the photo's tones so that light (`dark`) or dark (`light`) text stays legible over it. */
  scrim?: 'dark' | 'light';
}

/** Draws in board pixels and owns every Skia object that it creates. Paths are SVG path data. */
export interface Painter {
  measurer: TextMeasurer;
  drawRect(rect: Rect, paint: PaintSpec, cornerRadius?: number): void;
  drawCircle(center: Point, radius: number, paint: PaintSpec): void;
  drawLine(start: Point, end: Point, paint: PaintSpec): void;
  drawPath(path: string, paint: PaintSpec): void;
  drawText(text: TextBox, paint: TextPaint): void;
  /** Stretches a bundled image over `destination`. */
  drawAsset(asset: ImageAssetName, destination: Rect, paint?: PaintSpec): void;
  /** Covers `destination` with the middle of a photo. Draws nothing if the photo's file is missing. */
  drawPhoto(photo: PhotoSource, destination: Rect, options?: PhotoOptions): void;
  drawTransformed(transform: Transform, draw: () => void): void;
  drawClipped(clip: Rect | string, draw: () => void): void;
  drawLayer(layer: LayerSpec, draw: () => void): void;
}
