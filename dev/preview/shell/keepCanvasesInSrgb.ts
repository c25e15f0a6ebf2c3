/**
 * Skia's web view ignores its `colorSpace` prop and always declares Display P3, which oversaturates the board's
 * sRGB colors. A phone honors the prop.
 */
export function keepCanvasesInSrgb(): void {
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
    get: () => 'srgb',
    set: () => {},
  });
}
