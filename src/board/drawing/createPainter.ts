import type { SkCanvas } from '@shopify/react-native-skia';
import type { DisposalScope } from './DisposalScope';
import type { DrawingResources } from './DrawingResources';
import type { Painter } from './Painter';
import { createLayerPaint, createPhotoPaint } from './paints';
import { INTERSECT_CLIP, LINEAR_FILTER, NEAREST_MIPMAP } from './skiaEnums';

/** Creates a painter on `canvas`. The Skia objects that it makes go into `scope`. */
export function createPainter(canvas: SkCanvas, resources: DrawingResources, scope: DisposalScope): Painter {
  const { skia, typesetter } = resources;
  const { getPaint, getPath } = resources.shapes;

  return {
    measurer: typesetter,
    drawRect(rect, paint, cornerRadius = 0) {
      if (cornerRadius === 0) canvas.drawRect(rect, getPaint(paint));
      else canvas.drawRRect({ rect, rx: cornerRadius, ry: cornerRadius }, getPaint(paint));
    },
    drawCircle: (center, radius, paint) => canvas.drawCircle(center.x, center.y, radius, getPaint(paint)),
    drawLine: (start, end, paint) => canvas.drawLine(start.x, start.y, end.x, end.y, getPaint(paint)),
    drawPath: (path, paint) => canvas.drawPath(getPath(path), getPaint(paint)),
    drawText: (text, paint) => typesetter.drawText(canvas, text, paint),
    drawAsset(asset, destination, paint = {}) {
      const image = resources.getAssetImage(asset);
      // drawImageRect would be shorter, but on a GPU it turns mipmaps off, and a small preview then aliases.
      canvas.save();
      canvas.translate(destination.x, destination.y);
      canvas.scale(destination.width / image.width(), destination.height / image.height());
      canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NEAREST_MIPMAP, getPaint(paint));
      canvas.restore();
    },
    drawPhoto(photo, destination, options = {}) {
      const image = resources.getPhoto(photo);
      if (image)
        canvas.drawRect(destination, createPhotoPaint(image, destination, options, resources, scope));
    },
    drawTransformed({ offset, rotation, pivot = { x: 0, y: 0 }, scale }, draw) {
      canvas.save();
      if (offset) canvas.translate(offset.x, offset.y);
      if (rotation) canvas.rotate(rotation, pivot.x, pivot.y);
      if (scale) canvas.scale(scale.x, scale.y);
      draw();
      canvas.restore();
    },
    drawClipped(clip, draw) {
      canvas.save();
      if (typeof clip === 'string') canvas.clipPath(getPath(clip), INTERSECT_CLIP, true);
      else canvas.clipRect(clip, INTERSECT_CLIP, true);
      draw();
      canvas.restore();
    },
    drawLayer(layer, draw) {
      if (layer.opacity === 0) return;
      // The native binding reads a plain rectangle after freeing its copy of it. A host rectangle stays alive.
      const bounds =
        layer.bounds &&
        skia.XYWHRect(layer.bounds.x, layer.bounds.y, layer.bounds.width, layer.bounds.height);
      canvas.saveLayer(createLayerPaint(layer, skia, scope), bounds ?? null);
      draw();
      canvas.restore();
    },
  };
}
