import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { AssetName } from '../../src/board/assets/bundledAssets';
import type { SkiaApi } from '../../src/board/drawing/skiaEnums';
import { BoardEngine } from '../../src/board/engine/BoardEngine';
import { nodeFallbackFonts, readPackagedFont } from '../fonts/nodeFallbackFonts';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets/board');

/** Returns Skia on CanvasKit's software rasterizer. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb();
  // The package declares its CommonJS build separately, and TypeScript treats the two sets of enums as unrelated.
  return getSkiaExports().Skia as unknown as SkiaApi;
}

function readAsset(asset: AssetName): Promise<Uint8Array> {
  return asset.endsWith('.ttf') ? readPackagedFont(asset) : readFile(path.join(ASSET_DIRECTORY, asset));
}

/** `readPhoto` resolves to null for a photo that does not exist. */
export async function createNodeBoardEngine(
  readPhoto: (imageId: string) => Promise<Uint8Array | null> = async () => null,
): Promise<BoardEngine> {
  const skia = await loadNodeSkia();
  return new BoardEngine({
    skia,
    fallbackFonts: nodeFallbackFonts,
    loadAsset: async asset => skia.Data.fromBytes(await readAsset(asset)),
    async loadPhoto(imageId) {
      const bytes = await readPhoto(imageId);
      return bytes && skia.Data.fromBytes(bytes);
    },
  });
}
