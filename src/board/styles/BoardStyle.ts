import type { Orientation } from '../../domain/menu';
import type { FontAssetName, ImageAssetName } from '../assets/bundledAssets';
import type { Painter } from '../drawing/Painter';
import type { Point, Rect } from '../layout/geometry';
import type { LayoutStyle } from '../layout/LayoutStyle';
import type { FooterLayout, ListLayout, TextBox, TitleLayout } from '../layout/SlideLayout';

interface StyleColors {
  name: string;
  description: string;
  price: string;
  priceLabel: string;
  tag: string;
  alert: string;
  /** Leader dots, dashes for missing sizes and the dot before a centered price. */
  leader: string;
}

/** The geometry and settings of the slide that a style draws on. */
export interface StyleContext {
  board: Rect;
  /** The whole board, or the panel beside a background photo. The frame follows its edges. */
  surface: Rect;
  /** The box that holds all text. */
  box: Rect;
  /** `scrim` and `panel` show a photo in place of the texture, and so lack any frame that the texture holds. */
  backdrop: 'texture' | 'scrim' | 'panel';
  /** From 0 to 1, already reduced over a photo. */
  glow: number;
  title: TitleLayout | null;
}

export interface ColoredText {
  text: TextBox;
  color: string;
}

export interface GlowInput {
  /** The names, descriptions and prices of the items that are not sold out. */
  texts: ColoredText[];
  /** Encloses `texts`. */
  bounds: Rect;
  nameSize: number;
  glow: number;
}

export interface PhotoFrameInput {
  bounds: Rect;
  /** The item's index in its page, for styles that alternate a tilt or a color. */
  itemIndex: number;
  /** Covers `destination` with the photo. */
  drawImage(destination: Rect): void;
}

/** One look of the board. The hooks run in the order in which they are declared here. */
export interface BoardStyle extends LayoutStyle {
  /** `dark` styles have light text. */
  tone: 'dark' | 'light';
  colors: StyleColors;
  textures: Record<Orientation, ImageAssetName>;
  /** The fonts of the title, and every image besides the textures. They load before any hook runs. */
  titleFonts: FontAssetName[];
  images: ImageAssetName[];
  /** The corner radius of a badge, in badge heights. */
  tagRadius: number;
  /** Clockwise degrees. */
  soldOutTilt: number;
  /** Draws the border and the light on the surface. */
  drawFrame(painter: Painter, context: StyleContext): void;
  /** Draws the title with its ornaments and glow. The style applies `title.rotation`. */
  drawTitle(painter: Painter, title: TitleLayout, context: StyleContext): void;
  /** Draws what lies under and between the items: shade, and column, row, label and footer rules. */
  drawDividers(painter: Painter, list: ListLayout, footer: FooterLayout, context: StyleContext): void;
  drawPhotoFrame(painter: Painter, input: PhotoFrameInput): void;
  /** Draws the border of a full-screen item's plate, over the texture that fills it. */
  drawPlateBorder(painter: Painter, plate: Rect, glow: number): void;
  /** Not called when the glow is 0. */
  drawGlow(painter: Painter, input: GlowInput): void;
  /** Calls `drawText`, which draws the sharp text and badges within `bounds`, adding any shadow or dust. */
  drawTextLayer(painter: Painter, bounds: Rect, drawText: () => void): void;
  drawPageMark(painter: Painter, center: Point, isCurrent: boolean): void;
}
