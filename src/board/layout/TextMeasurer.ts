import type { FontAssetName } from '../assets/bundledAssets';

/** A typeface with its spacing. Lengths are in em, so one value serves every font size. */
export interface FontSpec {
  asset: FontAssetName;
  lineHeight: number;
  tracking?: number;
  wordSpacing?: number;
  /** The width of a stroke added in the fill color. */
  embolden?: number;
  /** Centers badges and strike lines on the text. Defaults to 0.7. */
  capHeight?: number;
  letterCase?: 'upper' | 'smallCaps';
}

export interface TextLine {
  width: number;
  /** The distance from the top of the text. */
  baseline: number;
}

/** A text broken into lines. Lengths are in em. */
export interface LineBreaks {
  /** The width of the longest line. */
  width: number;
  height: number;
  lines: TextLine[];
  firstLine: TextLine;
  lastLine: TextLine;
  /** A maximum line width that reproduces these lines when the text is drawn. */
  wrapWidth: number;
  /** True if a word was wider than the line and continues on the next. */
  hasBrokenWord: boolean;
}

export interface ShapedText {
  text: string;
  font: FontSpec;
  /** Breaks the text into lines of at most `maxWidth` em. `Infinity` gives one line. */
  breakLines(maxWidth: number): LineBreaks;
}

/** The layout's only view of a text engine. A measurer is bound to one locale. */
export interface TextMeasurer {
  shapeText(text: string, font: FontSpec): ShapedText;
}
