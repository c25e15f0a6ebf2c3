import arabic from '@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf';
import devanagari from '@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf';
import hebrew from '@expo-google-fonts/noto-sans-hebrew/600SemiBold/NotoSansHebrew_600SemiBold.ttf';
import thai from '@expo-google-fonts/noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf';
import emoji from '@expo-google-fonts/noto-emoji/600SemiBold/NotoEmoji_600SemiBold.ttf';
import japanese from '@expo-google-fonts/noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold.ttf';
import korean from '@expo-google-fonts/noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf';
import chinese from '@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf';
import { createNotoFallbackFonts } from './createNotoFallbackFonts';

const FONT_URLS = { arabic, devanagari, hebrew, thai, emoji, japanese, korean, chinese };

/** Downloads a font from the page's own server when a text first needs it. */
export const browserFallbackFonts = createNotoFallbackFonts(async name => {
  const response = await fetch(String(FONT_URLS[name]));
  if (!response.ok) throw new Error(`Font "${name}" answered with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
});
