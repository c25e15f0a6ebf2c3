import { isSizeLabel, splitTrailingLabel } from '../vocabulary/sizeLabels';
import { trimSeparators } from './trimSeparators';

export interface SizeHeader {
  /** The heading in front of the labels, or empty. */
  title: string;
  labels: string[];
}

/** A slash between labels, but not the one in "1/2". */
const LABEL_SLASH = /(?<!\d) ?\/ ?| \/ /g;

/** Reads a line that labels the price columns below it, such as "Small Large" or "Wine (glass / bottle)". */
export function parseSizeHeader(text: string): SizeHeader | null {
  let title = text.replace(/\)$/, '').replace(LABEL_SLASH, '\t');
  const isSpaceSeparated = !title.includes('\t');
  const labels: string[] = [];
  for (
    let [rest, label] = splitTrailingLabel(title);
    label !== '';
    [rest, label] = splitTrailingLabel(title)
  ) {
    // Between single spaces, "Half Pint" is two columns and "0,3 l" is one.
    const words = label.split(' ');
    labels.unshift(
      ...(isSpaceSeparated && words.every(isSizeLabel) && !/\d l$/i.test(label) ? words : [label]),
    );
    title = trimSeparators(rest);
  }
  return labels.length > 1 ? { title, labels } : null;
}
