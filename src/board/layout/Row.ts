import type { Rect } from './geometry';
import type { ItemPlan } from './planItem';
import type { RowSpec } from './RowSpec';

/** An item's plan with the rectangle that its text fills. */
export interface Row {
  plan: ItemPlan;
  spec: RowSpec;
  frame: Rect;
}

/** Returns the left edge of content that is `width` wide, according to the row's alignment. */
export function getContentLeft({ spec, frame }: Row, width: number): number {
  return spec.arrangement === 'centered' ? frame.x + (frame.width - width) / 2 : frame.x;
}
