import type { DietaryTag } from '../menuItem';
import type { PriceResult } from '../parsePrice';
import type { SkippedLine, SourceLine } from './importResult';

export interface ParsedPrice {
  /** The size's label, or empty. */
  label: string;
  result: PriceResult;
  source: SourceLine;
}

export interface ParsedItem {
  name: string;
  description: string;
  prices: ParsedPrice[];
  tags: DietaryTag[];
  soldOut: boolean;
  source: SourceLine;
}

export interface ParsedSection {
  title: string;
  items: ParsedItem[];
  source: SourceLine;
}

/** What the text parser and the table parser return, before any limit applies. */
export interface ParsedMenu {
  sections: ParsedSection[];
  skippedLines: SkippedLine[];
}
