import type { Rect } from './geometry';
import type { MeasuredItem } from './measureItem';
import type { RowSpec } from './RowSpec';

/** A measured item with the rectangle that its text fills. */
export interface Row {
  measuredItem: MeasuredItem;
  spec: RowSpec;
  frame: Rect;
}

/** Returns the left edge of content that is `width` wide, according to the row's alignment. */
export function getContentLeft({ spec, frame }: Row, width: number): number {
  return spec.arrangement === 'centered' ? frame.x + (frame.width - width) / 2 : frame.x;
}
