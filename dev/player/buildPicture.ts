import path from 'node:path';

/** The contents of each built file by URL path. */
export type PictureFiles = Map<string, Buffer>;

/** Bundles the TV picture in memory, so that it always matches the source and leaves no files. */
export async function buildPicture(): Promise<PictureFiles> {
  // Vite is an ES module that Jest cannot load, and only a player whose picture is opened needs it.
  const { build } = await import('vite');
  const result = await build({
    configFile: false,
    root: path.join(__dirname, 'picture'),
    logLevel: 'error',
    // React Native Skia keeps CanvasKit in `global`.
    define: { global: 'globalThis' },
    worker: { format: 'es' },
    build: { write: false, minify: false, reportCompressedSize: false, assetsInlineLimit: 0 },
  });
  if (!('output' in result)) throw new TypeError('Expected vite.build to return a single output');
  return new Map(
    result.output.map(file => [
      `/${file.fileName}`,
      Buffer.from(file.type === 'chunk' ? file.code : file.source),
    ]),
  );
}
