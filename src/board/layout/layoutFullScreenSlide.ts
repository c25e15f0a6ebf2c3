import { BOARD_BOUNDS, TEXT_BOXES } from './boardGeometry';
import { clampNumber, getBottom, getCenter } from './geometry';
import { getTextSizes } from './getTextSizes';
import type { LayoutContext } from './LayoutContext';
import { mirrorItem, mirrorRect } from './mirrorLayout';
import type { ItemContent } from './PageContent';
import { placeItem } from './placeItem';
import { planItem, type ItemPlan } from './planItem';
import { createLoneRowSpec, type RowSpec } from './RowSpec';
import { shapeItem, type ShapedItem } from './shapeItem';
import type { FullScreenSlideLayout } from './SlideLayout';
import { isRightToLeft } from './textDirection';

const NAME_SIZE = 60;
const MIN_TEXT_WIDTH = 760;
const MAX_TEXT_WIDTH = 1100;
const PADDING = { x: 60, y: 54 };

/** The share of the box's height that the text may take before it shrinks to show more of the photo. */
const MAX_TEXT_SHARE = 0.55;

/** Returns the width at which nothing wraps, with a name size of room to spare. */
function measureUnwrappedWidth(item: ShapedItem, spec: RowSpec): number {
  const plan = planItem(item, spec);
  const priceWidth = plan.textWidth - plan.nameWidth;
  const headingWidth = plan.name.width + plan.tagsWidth + priceWidth;
  const isWrapped = plan.name.lineCount > 1 || (plan.description?.lineCount ?? 1) > 1;
  if (isWrapped) return Infinity;
  return Math.max(headingWidth, plan.description?.width ?? 0, plan.price?.width ?? 0) + spec.sizes.base;
}

function fitPlateText(item: ShapedItem, context: LayoutContext): { plan: ItemPlan; spec: RowSpec } {
  const box = TEXT_BOXES[context.orientation];
  const maxWidth = Math.min(MAX_TEXT_WIDTH, box.width - 2 * PADDING.x);
  for (let nameSize = Math.round(NAME_SIZE * context.textScale); ; nameSize--) {
    const widestSpec = createLoneRowSpec('priceLast', getTextSizes(nameSize, context), maxWidth);
    const width = clampNumber(measureUnwrappedWidth(item, widestSpec), MIN_TEXT_WIDTH, maxWidth);
    const spec = { ...widestSpec, width, hasLeaders: context.style.hasLeaders };
    const plan = planItem(item, spec);
    if (plan.height <= MAX_TEXT_SHARE * box.height || nameSize === 1) return { plan, spec };
  }
}

/** Lays out an item on a plate in the bottom corner of its photo. */
export function layoutFullScreenSlide(
  content: ItemContent & { imageId: string },
  itemIndex: number,
  context: LayoutContext,
): FullScreenSlideLayout {
  const box = TEXT_BOXES[context.orientation];
  const { plan, spec } = fitPlateText(shapeItem(content, itemIndex, [], context), context);
  const height = plan.height + 2 * PADDING.y;
  const plate = { x: box.x, y: getBottom(box) - height, width: spec.width + 2 * PADDING.x, height };
  const item = placeItem(plan, spec, { x: plate.x + PADDING.x, y: plate.y + PADDING.y });
  const slide = {
    kind: 'fullScreen',
    imageId: content.imageId,
    nameSize: spec.sizes.base,
    plate,
    item,
  } as const;
  if (!isRightToLeft(content.name)) return slide;

  const axisX = getCenter(BOARD_BOUNDS[context.orientation]).x;
  return { ...slide, plate: mirrorRect(plate, axisX), item: mirrorItem(item, axisX) };
}
