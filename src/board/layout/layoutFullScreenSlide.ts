import { BOARD_BOUNDS, TEXT_BOXES } from './boardGeometry';
import { clampNumber, getBottom, getCenter } from './geometry';
import { getTextSizes } from './getTextSizes';
import type { LayoutContext } from './LayoutContext';
import { mirrorItem, mirrorRect } from './mirrorLayout';
import type { ItemContent } from './PageContent';
import { positionItem } from './positionItem';
import { measureItem, type MeasuredItem } from './measureItem';
import { createStandaloneRowSpec, type RowSpec } from './RowSpec';
import { shapeItem, type ShapedItem } from './shapeItem';
import type { FullScreenSlideLayout } from './SlideLayout';
import { isRightToLeft } from './textDirection';

const NAME_SIZE = 60;
const MIN_TEXT_WIDTH = 760;
const MAX_TEXT_WIDTH = 1100;
const PADDING = { x: 60, y: 54 };

/** The share of the box's height that the text may take before it shrinks to show more of the photo. */
const MAX_TEXT_SHARE = 0.55;

/** Returns the width at which nothing wraps, with a name size of space to spare. */
function measureUnwrappedWidth(item: ShapedItem, spec: RowSpec): number {
  const measuredItem = measureItem(item, spec);
  const priceWidth = measuredItem.textWidth - measuredItem.nameWidth;
  const headingWidth = measuredItem.name.width + measuredItem.tagsWidth + priceWidth;
  const isWrapped = measuredItem.name.lineCount > 1 || (measuredItem.description?.lineCount ?? 1) > 1;
  if (isWrapped) return Infinity;
  return (
    Math.max(headingWidth, measuredItem.description?.width ?? 0, measuredItem.price?.width ?? 0) +
    spec.sizes.base
  );
}

function fitPlateText(
  item: ShapedItem,
  context: LayoutContext,
): { measuredItem: MeasuredItem; spec: RowSpec } {
  const box = TEXT_BOXES[context.orientation];
  const maxWidth = Math.min(MAX_TEXT_WIDTH, box.width - 2 * PADDING.x);
  for (let nameSize = Math.round(NAME_SIZE * context.textScale); ; nameSize--) {
    const widestSpec = createStandaloneRowSpec('priceLast', getTextSizes(nameSize, context), maxWidth);
    const width = clampNumber(measureUnwrappedWidth(item, widestSpec), MIN_TEXT_WIDTH, maxWidth);
    const spec = { ...widestSpec, width, hasLeaders: context.style.hasLeaders };
    const measuredItem = measureItem(item, spec);
    if (measuredItem.height <= MAX_TEXT_SHARE * box.height || nameSize === 1) return { measuredItem, spec };
  }
}

/** Lays out an item on a plate in the bottom corner of its photo. */
export function layoutFullScreenSlide(
  content: ItemContent & { imageId: string },
  itemIndex: number,
  context: LayoutContext,
): FullScreenSlideLayout {
  const box = TEXT_BOXES[context.orientation];
  const { measuredItem, spec } = fitPlateText(shapeItem(content, itemIndex, [], context), context);
  const height = measuredItem.height + 2 * PADDING.y;
  const plate = { x: box.x, y: getBottom(box) - height, width: spec.width + 2 * PADDING.x, height };
  const item = positionItem(measuredItem, spec, { x: plate.x + PADDING.x, y: plate.y + PADDING.y });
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
