import { getSkiaExports } from '@shopify/react-native-skia/lib/module/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { BUNDLED_ASSETS } from '../../../src/board/assets/bundledAssets';
import type { SkiaApi } from '../../../src/board/drawing/skiaEnums';
import { BoardEngine } from '../../../src/board/engine/BoardEngine';
import { fetchBytes } from '../../fetchBytes';
import { browserFallbackFonts } from '../../fonts/browserFallbackFonts';
import { PICTURE_PATH } from './PictureState';

/** Returns an engine on CanvasKit's software rasterizer that loads its files from the player. */
export async function createBrowserBoardEngine(): Promise<BoardEngine> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // The package declares each of its builds separately, and TypeScript treats their enums as unrelated.
  const skia = getSkiaExports().Skia as unknown as SkiaApi;
  return new BoardEngine({
    skia,
    fallbackFonts: browserFallbackFonts,
    loadAsset: async asset => skia.Data.fromBytes(await fetchBytes(String(BUNDLED_ASSETS[asset]))),
    loadPhoto: async imageId => skia.Data.fromBytes(await fetchBytes(`${PICTURE_PATH}/images/${imageId}`)),
  });
}
