import type { ParsedItem } from '../parsedMenu';
import { getShare } from '../statistics';
import { startsInLowerCase } from '../vocabulary/letterCase';
import { isSizeLabel } from '../vocabulary/sizeLabels';

const NUMBERED_NAME = /^(?:[A-Z]{0,2}|\d\.)(\d{1,3})[a-z]? (.+)$/;
const MIN_NUMBERED_SHARE = 0.75;
const MIN_CONSECUTIVE_SHARE = 0.5;

function parseNumberedName(name: string): { number: number; name: string } | null {
  const [, digits, rest = ''] = NUMBERED_NAME.exec(name) ?? [];
  const isQuantity = startsInLowerCase(rest) || isSizeLabel(name.split(' ', 2).join(' '));
  return digits === undefined || isQuantity ? null : { number: Number(digits), name: rest };
}

/** Removes leading numbers that count up through a section. "7 Up" and "2 Scoops" keep theirs. */
export function removeItemNumbers(items: ParsedItem[]): ParsedItem[] {
  const numberedNames = items.map(item => parseNumberedName(item.name));
  const entries = numberedNames.filter(entry => entry !== null);
  const consecutiveShare = getShare(entries.slice(1), (entry, index) => {
    const previousEntry = entries[index];
    // "1 Taco" and "2 Tacos" are quantities.
    return (
      previousEntry?.number === entry.number - 1 &&
      entry.name !== previousEntry.name &&
      entry.name !== `${previousEntry.name}s`
    );
  });
  const isNumbered =
    entries.length >= items.length * MIN_NUMBERED_SHARE && consecutiveShare >= MIN_CONSECUTIVE_SHARE;
  return isNumbered
    ? items.map((item, index) => ({ ...item, name: numberedNames[index]?.name ?? item.name }))
    : items;
}
