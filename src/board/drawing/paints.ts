import type { SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';
import { getCenter, type Rect } from '../layout/geometry';
import type { DisposalScope } from './DisposalScope';
import type { DrawingResources } from './DrawingResources';
import type { Gradient, LayerSpec, PaintSpec, PhotoOptions } from './Painter';
import {
  BLEND_MODES,
  LINEAR_FILTER,
  NEAREST_MIPMAP,
  NORMAL_BLUR,
  ROUND_CAP,
  ROUND_JOIN,
  STROKE_STYLE,
  TILE_MODES,
  type SkiaApi,
} from './skiaEnums';

function createGradientShader(gradient: Gradient, skia: SkiaApi): SkShader {
  const colors = gradient.colors.map(color => skia.Color(color));
  return gradient.kind === 'linear'
    ? skia.Shader.MakeLinearGradient(gradient.start, gradient.end, colors, null, TILE_MODES.clamp)
    : skia.Shader.MakeRadialGradient(gradient.center, gradient.radius, colors, null, TILE_MODES.clamp);
}

export function createShapePaint(
  spec: PaintSpec,
  resources: Pick<DrawingResources, 'skia' | 'getAssetImage'>,
  scope: DisposalScope,
): SkPaint {
  const { skia } = resources;
  const paint = scope.add(skia.Paint());
  if (spec.color) paint.setColor(skia.Color(spec.color));
  if (spec.opacity !== undefined) paint.setAlphaf(spec.opacity);
  if (spec.gradient) paint.setShader(scope.add(createGradientShader(spec.gradient, skia)));
  if (spec.mask) {
    const { mirror } = TILE_MODES;
    const image = resources.getAssetImage(spec.mask);
    paint.setShader(scope.add(image.makeShaderOptions(mirror, mirror, LINEAR_FILTER, NEAREST_MIPMAP)));
  }
  if (spec.strokeWidth !== undefined) {
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeWidth(spec.strokeWidth);
  }
  if (spec.hasRoundCaps) {
    paint.setStrokeCap(ROUND_CAP);
    paint.setStrokeJoin(ROUND_JOIN);
  }
  if (spec.dash) paint.setPathEffect(scope.add(skia.PathEffect.MakeDash(spec.dash, 0)));
  if (spec.blur) paint.setMaskFilter(scope.add(skia.MaskFilter.MakeBlur(NORMAL_BLUR, spec.blur, true)));
  if (spec.blendMode) paint.setBlendMode(BLEND_MODES[spec.blendMode]);
  return paint;
}

export function createLayerPaint(spec: LayerSpec, skia: SkiaApi, scope: DisposalScope): SkPaint {
  const paint = scope.add(skia.Paint());
  if (spec.opacity !== undefined) paint.setAlphaf(spec.opacity);
  if (spec.blendMode) paint.setBlendMode(BLEND_MODES[spec.blendMode]);
  if (spec.tint)
    paint.setColorFilter(scope.add(skia.ColorFilter.MakeBlend(skia.Color(spec.tint), BLEND_MODES.sourceIn)));
  if (spec.colorMatrix) paint.setColorFilter(scope.add(skia.ColorFilter.MakeMatrix(spec.colorMatrix)));

  let filter = spec.blur
    ? scope.add(skia.ImageFilter.MakeBlur(spec.blur, spec.blur, TILE_MODES.decal, null))
    : null;
  if (spec.shadow) {
    const { offset, blur, color } = spec.shadow;
    filter = scope.add(
      skia.ImageFilter.MakeDropShadow(offset.x, offset.y, blur, blur, skia.Color(color), filter),
    );
  }
  if (filter) paint.setImageFilter(filter);
  return paint;
}

/** Returns a paint that covers `destination` with the middle of `image`. */
export function createPhotoPaint(
  image: SkImage,
  destination: Rect,
  { offset = { x: 0, y: 0 }, scrim }: PhotoOptions,
  resources: DrawingResources,
  scope: DisposalScope,
): SkPaint {
  const { skia } = resources;
  const scale = Math.max(destination.width / image.width(), destination.height / image.height());
  const center = getCenter(destination);
  const left = center.x + offset.x - (scale * image.width()) / 2;
  const top = center.y + offset.y - (scale * image.height()) / 2;
  const matrix = scope.add(skia.Matrix([scale, 0, left, 0, scale, top, 0, 0, 1]));
  const { mirror } = TILE_MODES;
  let shader = scope.add(image.makeShaderOptions(mirror, mirror, LINEAR_FILTER, NEAREST_MIPMAP, matrix));
  if (scrim)
    shader = scope.add(
      resources.getScrimEffect().makeShaderWithChildren([scrim === 'light' ? 1 : 0], [shader]),
    );

  const paint = scope.add(skia.Paint());
  paint.setShader(shader);
  return paint;
}
