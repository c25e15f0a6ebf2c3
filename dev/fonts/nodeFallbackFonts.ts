import { readFile } from 'node:fs/promises';
import { createNotoFallbackFonts, NOTO_FONT_PATHS } from './createNotoFallbackFonts';

/** `fontPath` is relative to `@expo-google-fonts`. */
export function readPackagedFont(fontPath: string): Promise<Uint8Array> {
  return readFile(require.resolve(`@expo-google-fonts/${fontPath}`));
}

export const nodeFallbackFonts = createNotoFallbackFonts(name => readPackagedFont(NOTO_FONT_PATHS[name]));
