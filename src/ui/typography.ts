import type { TextStyle } from 'react-native';

/** Each name is the font's file name, which Android resolves, and its PostScript name, which iOS resolves. */
export const FONT_FAMILY = {
  serif: 'YoungSerif-Regular',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export type FontWeight = Exclude<keyof typeof FONT_FAMILY, 'serif'>;

function createSerifStyle(fontSize: number, lineHeight: number, letterSpacing: number): TextStyle {
  return { fontFamily: FONT_FAMILY.serif, fontSize, lineHeight, letterSpacing, fontVariant: ['lining-nums'] };
}

function createSansStyle(weight: FontWeight, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: FONT_FAMILY[weight], fontSize, lineHeight };
}

export const TYPOGRAPHY = {
  display: createSerifStyle(34, 40, -0.7),
  title1: createSerifStyle(26, 32, -0.4),
  title2: createSerifStyle(22, 28, -0.3),
  title3: createSerifStyle(18, 24, -0.2),
  headline: createSansStyle('semibold', 16, 22),
  body: createSansStyle('regular', 16, 22),
  label: createSansStyle('semibold', 14, 20),
  callout: createSansStyle('regular', 14, 20),
  footnote: createSansStyle('medium', 13, 18),
  caption: createSansStyle('semibold', 12, 16),
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text follows the system font size up to 200%, the size that WCAG asks for. */
export const MAX_FONT_SCALE = 2;

/** As in the platforms' own type scales, titles grow less, but never end up smaller than body text. */
const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title1: 1.3,
  title2: 1.5,
  title3: 1.8,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}

/** For text in a control whose size is fixed, such as a tab or a wheel row. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
