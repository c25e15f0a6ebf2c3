import type * as Skia from '@shopify/react-native-skia';

// The package's entry point imports React Native, which Node and Web Workers cannot load. The drawing code
// therefore imports only types, and the compiler checks each value here against its enum member.

export const BLEND_MODES = {
  sourceIn: 5 satisfies Skia.BlendMode.SrcIn,
  destinationOut: 8 satisfies Skia.BlendMode.DstOut,
  sourceAtop: 9 satisfies Skia.BlendMode.SrcATop,
  plus: 12 satisfies Skia.BlendMode.Plus,
  modulate: 13 satisfies Skia.BlendMode.Modulate,
} as const;

export const TILE_MODES = {
  clamp: 0 satisfies Skia.TileMode.Clamp,
  mirror: 2 satisfies Skia.TileMode.Mirror,
  decal: 3 satisfies Skia.TileMode.Decal,
} as const;

export const TEXT_ALIGNS = {
  left: 0 satisfies Skia.TextAlign.Left,
  right: 1 satisfies Skia.TextAlign.Right,
  center: 2 satisfies Skia.TextAlign.Center,
} as const;

export const TEXT_DIRECTIONS = {
  rightToLeft: 0 satisfies Skia.TextDirection.RTL,
  leftToRight: 1 satisfies Skia.TextDirection.LTR,
} as const;

export const IMAGE_FORMATS = {
  jpeg: 3 satisfies Skia.ImageFormat.JPEG,
  png: 4 satisfies Skia.ImageFormat.PNG,
} as const;

export const STROKE_STYLE: Skia.PaintStyle.Stroke = 1;
export const ROUND_CAP: Skia.StrokeCap.Round = 1;
export const ROUND_JOIN: Skia.StrokeJoin.Round = 1;
export const NORMAL_BLUR: Skia.BlurStyle.Normal = 0;
export const INTERSECT_CLIP: Skia.ClipOp.Intersect = 1;
export const LINEAR_FILTER: Skia.FilterMode.Linear = 1;
export const LINEAR_MIPMAP: Skia.MipmapMode.Linear = 2;
/** Samples one mipmap level instead of two. For an unrotated image, the CPU rasterizer is then five times faster. */
export const NEAREST_MIPMAP: Skia.MipmapMode.Nearest = 1;

export type SkiaApi = typeof Skia.Skia;
export type ImageFormat = keyof typeof IMAGE_FORMATS;
