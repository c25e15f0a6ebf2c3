import type { DietaryTag } from '../../domain/menuItem';
import type { Point } from './geometry';
import type { TagBadge } from './SlideLayout';

/** Spicy has no letters: it is drawn as a chili. */
export const TAG_LETTERS: Record<DietaryTag, string> = {
  vegetarian: 'V',
  vegan: 'VG',
  glutenFree: 'GF',
  dairyFree: 'DF',
  nuts: 'N',
  spicy: '',
};

/** Lengths in badge heights. */
const TWO_LETTER_WIDTH = 1.34;
const BADGE_GAP = 0.2;
const LEADING_GAP = 0.4;

export function getBadgeWidth(tag: DietaryTag, height: number): number {
  return TAG_LETTERS[tag].length > 1 ? TWO_LETTER_WIDTH * height : height;
}

/** Returns the space between a text and the badges that follow it. */
export function getLeadingGap(height: number): number {
  return LEADING_GAP * height;
}

export function measureBadges(tags: DietaryTag[], height: number): number {
  const gapsWidth = Math.max(0, tags.length - 1) * BADGE_GAP * height;
  return tags.reduce((width, tag) => width + getBadgeWidth(tag, height), gapsWidth);
}

/** `start` is the middle of the first badge's left edge. */
export function positionBadges(tags: DietaryTag[], height: number, start: Point): TagBadge[] {
  let x = start.x;
  return tags.map(tag => {
    const badge = { tag, x, y: start.y - height / 2, width: getBadgeWidth(tag, height), height };
    x += badge.width + BADGE_GAP * height;
    return badge;
  });
}
