import path from 'node:path';
import type { InlineConfig } from 'vite';
import { createWorkletsPlugin } from './createWorkletsPlugin';
import { CACHE_DIRECTORY, PREVIEW_DIRECTORY, SITE_DIRECTORY } from './directories';

/** Modules that Skia and CanvasKit require in branches that never run in a browser. */
const UNUSED_MODULES = [/Libraries\/Image\/AssetRegistry$/, 'fs', 'path'];

/** Import Vite dynamically too: tsx converts static imports to CommonJS, which breaks code that Vite emits. */
export async function createViteConfig(): Promise<InlineConfig> {
  const { rnw } = await import('vite-plugin-rnw');
  const workletsPlugin = createWorkletsPlugin(path.join(CACHE_DIRECTORY, 'worklets'));
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    appType: 'mpa',
    logLevel: 'warn',
    plugins: [workletsPlugin, rnw()],
    optimizeDeps: { rolldownOptions: { external: UNUSED_MODULES, plugins: [workletsPlugin] } },
    build: {
      outDir: SITE_DIRECTORY,
      emptyOutDir: true,
      // Unminified code gives readable stack traces and profiles.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(name => path.join(PREVIEW_DIRECTORY, name)),
        external: UNUSED_MODULES,
        checks: { bundlerTimings: false },
      },
    },
  };
}
