import { isSizeLabel, splitTrailingLabel } from '../vocabulary/sizeLabels';
import { trimSeparators } from './trimSeparators';

export interface SizeHeader {
  /** The heading in front of the labels, or empty. */
  title: string;
  labels: string[];
}

/** Reads a line that labels the price columns below it, such as "Small Large" or "Wine (glass / bottle)". */
export function parseSizeHeader(text: string): SizeHeader | null {
  const labels: string[] = [];
  let title = text.replace(/\)$/, '').replace(/(?<!\d) ?\/ ?| \/ /g, '\t');
  for (;;) {
    const [rest, label] = splitTrailingLabel(title);
    if (label === '') break;
    // Two words that are each a label, as in "Half Pint", are two columns unless a tab separates others.
    const words = label.split(' ');
    labels.unshift(
      ...(!text.includes('\t') && !text.includes('/') && words.every(isSizeLabel) ? words : [label]),
    );
    title = trimSeparators(rest);
  }
  return labels.length > 1 ? { title, labels } : null;
}
