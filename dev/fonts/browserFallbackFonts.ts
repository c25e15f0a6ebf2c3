import arabic from '@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf';
import devanagari from '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf';
import hebrew from '@expo-google-fonts/noto-sans-hebrew/500Medium/NotoSansHebrew_500Medium.ttf';
import thai from '@expo-google-fonts/noto-sans-thai/500Medium/NotoSansThai_500Medium.ttf';
import emoji from '@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf';
import japanese from '@expo-google-fonts/noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf';
import korean from '@expo-google-fonts/noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf';
import chinese from '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf';
import { fetchBytes } from '../fetchBytes';
import { createNotoFallbackFonts } from './createNotoFallbackFonts';

const FONT_URLS = { arabic, devanagari, hebrew, thai, emoji, japanese, korean, chinese };

/** Downloads a font from the page's own server when a text first needs it. */
export const browserFallbackFonts = createNotoFallbackFonts(name => fetchBytes(String(FONT_URLS[name])));
