import { createCenteredRect, getCenter, getRotatedSize, type Rect, type Size } from './geometry';
import type { HeaderInput, LayoutStyle, TitleSlot } from './LayoutStyle';
import type { TitleLayout } from './SlideLayout';
import { balanceText, positionText, wrapText, type TextBlock } from './textBlock';
import type { TextMeasurer } from './TextMeasurer';

const MIN_ONE_LINE_SIZE = 48;
const MIN_ONE_LINE_RATIO = 0.42;
const MAX_TWO_LINE_SIZE = 48;
const MAX_TWO_LINE_RATIO = 0.42;
const VERTICAL_ROTATION = -90;

/** The height, in em, that a line needs when a letter carries two accents, as in Vietnamese. */
const STACKED_ACCENT_LINE_HEIGHT = 1.45;
const STACKED_ACCENTS = /\p{M}{2}/u;

function getRotation(block: TextBlock, slot: TitleSlot): number {
  return slot.isVertical ? VERTICAL_ROTATION : (slot.getTilt?.(block.width) ?? 0);
}

function measureRotatedTitle(block: TextBlock, slot: TitleSlot): Size {
  return getRotatedSize(block, getRotation(block, slot));
}

/** Returns the largest title that fits the slot: on one line if it stays large enough, else on two. */
function fitTitle(text: string, slot: TitleSlot, measurer: TextMeasurer): TextBlock {
  const shaped = measurer.shapeText(text, slot.font);
  const maxLineWidth = slot.isVertical ? slot.bounds.height : slot.bounds.width;
  const hasStackedAccents = STACKED_ACCENTS.test(text.normalize('NFD'));
  const accentHeight = hasStackedAccents ? Math.max(0, STACKED_ACCENT_LINE_HEIGHT - slot.font.lineHeight) : 0;

  function isWithinSlot(block: TextBlock): boolean {
    const inkSize = { ...block, height: block.height + accentHeight * block.fontSize };
    const { width, height } = measureRotatedTitle(inkSize, slot);
    return width <= slot.bounds.width && height <= slot.bounds.height;
  }

  const nominalSize = Math.round(slot.fontSize);
  const minOneLineSize = Math.max(MIN_ONE_LINE_SIZE, MIN_ONE_LINE_RATIO * nominalSize);
  for (let size = nominalSize; size >= minOneLineSize; size--) {
    const block = wrapText(shaped, size);
    if (isWithinSlot(block)) return block;
  }
  const maxTwoLineSize = Math.round(Math.max(MAX_TWO_LINE_SIZE, MAX_TWO_LINE_RATIO * nominalSize));
  for (let size = maxTwoLineSize; size > 1; size--) {
    const block = balanceText(wrapText(shaped, size, maxLineWidth), 0);
    if (block.lineCount <= 2 && isWithinSlot(block)) return block;
  }
  return wrapText(shaped, 1, maxLineWidth);
}

function positionTitle(block: TextBlock, slot: TitleSlot): Pick<TitleLayout, 'text' | 'rotation' | 'bounds'> {
  const size = measureRotatedTitle(block, slot);
  const center = getCenter(slot.bounds);
  if (slot.align === 'left') center.x = slot.bounds.x + size.width / 2;
  const top = center.y - block.height / 2;
  const left = slot.align === 'left' ? center.x - block.width / 2 : center.x;
  return {
    text: positionText(block, 'title', { x: left, y: top }, slot.align),
    rotation: getRotation(block, slot),
    bounds: createCenteredRect(center, size.width, size.height),
  };
}

/** Lays out the title in the style's header. Returns null for an empty title. */
export function layoutTitle(
  input: HeaderInput,
  style: LayoutStyle,
  measurer: TextMeasurer,
): TitleLayout | null {
  if (input.title === '') return null;
  const slot = style.getTitleSlot({ ...input, isStandalone: false });
  const layout = positionTitle(fitTitle(input.title, slot, measurer), slot);
  return { ...layout, titleScale: input.titleScale, isStandalone: false, isMirrored: false };
}

/** Lays out a title that stands alone, centered across the box and on `centerY`. */
export function layoutStandaloneTitle(
  input: HeaderInput & { centerY: number },
  style: LayoutStyle,
  measurer: TextMeasurer,
): TitleLayout {
  const styleSlot = style.getTitleSlot({ ...input, isStandalone: true });
  const center = { x: getCenter(input.box).x, y: input.centerY };
  const bounds: Rect = createCenteredRect(center, styleSlot.bounds.width, styleSlot.bounds.height);
  const slot: TitleSlot = { ...styleSlot, bounds, align: 'center' };
  const layout = positionTitle(fitTitle(input.title, slot, measurer), slot);
  return { ...layout, titleScale: input.titleScale, isStandalone: true, isMirrored: false };
}
