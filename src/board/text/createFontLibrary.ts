import type { SkData, SkTypeface, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { FallbackFonts } from '../../services/FallbackFonts';
import type { FontAssetName } from '../assets/bundledAssets';
import type { SkiaApi } from '../drawing/skiaEnums';
import { createLoadOnceCache } from '../engine/createLoadOnceCache';

/** The first fallback of every font. It has the widest coverage of the bundled fonts. */
export const BASE_FONT_ASSET: FontAssetName = 'source-sans-3/500Medium/SourceSans3_500Medium.ttf';

export interface FontRequest {
  fonts: FontAssetName[];
  /** All the text to be drawn, which decides the fallback fonts. */
  text: string;
  locale: string;
}

export interface FontLibrary {
  provider: SkTypefaceFontProvider;
  /** Returns the families that shape `text`, in fallback order. The result does not depend on what is loaded. */
  listFamilies(font: FontAssetName, text: string, locale: string): string[];
  hasFonts(request: FontRequest): boolean;
  loadFonts(request: FontRequest): Promise<void>;
}

export function createFontLibrary(
  skia: SkiaApi,
  loadAsset: (asset: FontAssetName) => Promise<SkData>,
  fallbackFonts: FallbackFonts,
): FontLibrary {
  const provider = skia.TypefaceFontProvider.Make();
  const typefaces = createLoadOnceCache<SkTypeface>();

  function listSources({
    fonts,
    text,
    locale,
  }: FontRequest): { family: string; loadData(): Promise<SkData> }[] {
    return [
      ...[...fonts, BASE_FONT_ASSET].map(asset => ({ family: asset, loadData: () => loadAsset(asset) })),
      ...fallbackFonts.listFonts(text, locale).map(font => ({
        family: font.family,
        loadData: async () => skia.Data.fromBytes(await font.loadBytes()),
      })),
    ];
  }

  function registerFont(family: string, data: SkData): SkTypeface {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`The data of font family "${family}" is not a font`);
    provider.registerFont(typeface, family);
    return typeface;
  }

  return {
    provider,
    listFamilies: (font, text, locale) =>
      listSources({ fonts: [font], text, locale }).map(source => source.family),
    hasFonts: request => listSources(request).every(source => typefaces.get(source.family) !== undefined),
    async loadFonts(request) {
      await Promise.all(
        listSources(request).map(({ family, loadData }) =>
          typefaces.load(family, async () => registerFont(family, await loadData())),
        ),
      );
    },
  };
}
