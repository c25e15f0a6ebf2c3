import type { HeaderInput } from '../../layout/LayoutStyle';
import type { FontSpec } from '../../layout/TextMeasurer';

/** The height above the items of a page that has no title. */
const UNTITLED_HEADER_HEIGHT = 40;
const TALL_LINE_HEIGHT = 1.22;
const MAX_TILT = 4;
const TILT_TIMES_WIDTH = 2200;

/** An accented capital, or a letter of a script without case, such as Arabic or Thai. */
const TALL_LETTER = /\p{Lu}\p{M}|\p{Lo}/u;

interface HeaderSize {
  /** The height at title scale 1. */
  scaledHeight: number;
  margin: number;
}

export function getHeaderHeight({ title, titleScale }: HeaderInput, header: HeaderSize): number {
  return title ? header.scaledHeight * titleScale + header.margin : UNTITLED_HEADER_HEIGHT;
}

/** Returns `font`, with a taller line if `title` would reach past a line that is set for plain capitals. */
export function fitLineHeight(font: FontSpec, title: string): FontSpec {
  const displayedTitle = font.letterCase === 'upper' ? title.toUpperCase() : title;
  return TALL_LETTER.test(displayedTitle.normalize('NFD')) ? { ...font, lineHeight: TALL_LINE_HEIGHT } : font;
}

/** Returns the tilt of a script title, which falls as the title grows so that its ends rise equally. */
export function getScriptTilt(width: number): number {
  return -Math.min(MAX_TILT, TILT_TIMES_WIDTH / width);
}
