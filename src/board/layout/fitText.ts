import type { Size } from './geometry';
import { balanceText, wrapText, type TextBlock } from './textBlock';
import type { ShapedText } from './TextMeasurer';

/** Below this share of the nominal size, breaking a long word reads better than shrinking further. */
const MIN_UNBROKEN_RATIO = 0.25;

/** Returns the text at the largest size, up to `maxFontSize`, at which it wraps within `bounds`. */
export function fitText(shaped: ShapedText, maxFontSize: number, bounds: Size): TextBlock {
  for (let fontSize = Math.round(maxFontSize); ; fontSize--) {
    const block = wrapText(shaped, fontSize, bounds.width);
    const hasAcceptableBreaks = !block.breaks.hasBrokenWord || fontSize < MIN_UNBROKEN_RATIO * maxFontSize;
    if ((block.height <= bounds.height && hasAcceptableBreaks) || fontSize <= 1) return balanceText(block, 0);
  }
}
