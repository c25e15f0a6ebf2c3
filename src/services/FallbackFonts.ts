interface FallbackFont {
  family: string;
  loadBytes(): Promise<Uint8Array>;
}

/** Fonts for scripts that the board's own fonts lack. Phones list none: native Skia uses the system's. */
export interface FallbackFonts {
  /** Returns the fonts that `text` needs, in fallback order. `locale` selects among the CJK fonts. */
  listFonts(text: string, locale: string): FallbackFont[];
}
