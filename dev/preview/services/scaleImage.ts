/** Decodes `source` upright and draws it with at most `maxDimension` pixels a side. It never upscales. */
export async function scaleImage(
  source: Blob,
  maxDimension: number,
): Promise<{ canvas: OffscreenCanvas; isScaled: boolean }> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
  const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaleLength(bitmap.width), scaleLength(bitmap.height));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a ${canvas.width} x ${canvas.height} canvas`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return { canvas, isScaled: scale < 1 };
}
