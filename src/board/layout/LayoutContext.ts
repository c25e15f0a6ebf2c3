import type { BoardStrings } from '../../domain/boardStrings/BoardStrings';
import type { Orientation } from '../../domain/menu';
import type { LayoutStyle } from './LayoutStyle';
import type { TextMeasurer } from './TextMeasurer';

/** Everything that a page's layout depends on, besides the page. */
export interface LayoutContext {
  style: LayoutStyle;
  orientation: Orientation;
  textScale: number;
  strings: BoardStrings;
  measurer: TextMeasurer;
}
