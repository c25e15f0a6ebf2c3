import { BOARD_BOUNDS } from '../../src/board/layout/boardGeometry';
import { getBottom, getRight, insetRect } from '../../src/board/layout/geometry';
import { listSlideItems, listSlideTexts } from '../../src/board/layout/slideContents';

/** Line boxes are measured to a hundredth of an em, so neighbors may touch by a fraction of a pixel. */
const TOLERANCE = 1;

/** The extent of letters above and below their baseline, in em. */
const ASCENT = 0.8;
const DESCENT = 0.25;

function isInside(inner, outer) {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    getRight(inner) <= getRight(outer) + TOLERANCE &&
    getBottom(inner) <= getBottom(outer) + TOLERANCE
  );
}

function isOverlapping(first, second) {
  const width = Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);
  const height = Math.min(getBottom(first), getBottom(second)) - Math.max(first.y, second.y);
  return width > TOLERANCE && height > TOLERANCE;
}

/** Returns the rectangle of each line, since a badge may sit beside the short last line of a text. */
function splitIntoLines(text) {
  if (text.role === 'title') return [text];

  return text.breaks.lines.map(line => {
    const width = line.width * text.fontSize;
    const x = text.x + (text.width - width) * { left: 0, center: 0.5, right: 1 }[text.align];
    const y = text.y + Math.max(0, line.baseline - ASCENT) * text.fontSize;
    const bottom = Math.min(getBottom(text), text.y + (line.baseline + DESCENT) * text.fontSize);
    return { ...text, x, y, width, height: bottom - y };
  });
}

function listBadgesAndPhotos(slide) {
  const items = listSlideItems(slide);
  const badges = [
    ...items.flatMap(item => item.tags),
    ...(slide.footer?.legend ?? []).map(entry => entry.badge),
  ];
  return [...badges, ...items.flatMap(item => item.photo ?? [])];
}

function describeShape(shape) {
  return shape.tag ? `tag ${shape.tag}` : shape.imageId ? 'photo' : `${shape.role} "${shape.text}"`;
}

function listOverlappingPairs(shapes, otherShapes = shapes) {
  return shapes.flatMap((first, index) =>
    (otherShapes === shapes ? shapes.slice(index + 1) : otherShapes)
      .filter(second => isOverlapping(first, second))
      .map(second => `${describeShape(first)} overlaps ${describeShape(second)}`),
  );
}

export function findOverlaps(slides) {
  return slides.flatMap(slide => {
    const texts = listSlideTexts(slide);
    const shapes = listBadgesAndPhotos(slide);
    return [
      ...listOverlappingPairs(texts),
      ...listOverlappingPairs(shapes),
      ...listOverlappingPairs(shapes, texts.flatMap(splitIntoLines)),
    ];
  });
}

export function findShapesOutsideSafeArea(slides, orientation) {
  const board = BOARD_BOUNDS[orientation];
  const safeArea = insetRect(board, 0.05 * board.width, 0.05 * board.height);
  return slides
    .flatMap(slide => [...listSlideTexts(slide), ...listBadgesAndPhotos(slide)])
    .filter(shape => !isInside(shape, safeArea))
    .map(shape => `${describeShape(shape)} leaves the safe area`);
}

export function findUndersizedTexts(slides) {
  const minSizes = { name: 30, description: 22 };
  return slides
    .flatMap(listSlideTexts)
    .filter(text => text.fontSize < (minSizes[text.role] ?? 0))
    .map(text => `${describeShape(text)} is ${text.fontSize} px`);
}

function listExpectedStrings(item) {
  const prices = item.sizes.length > 0 ? item.sizes.map(size => size.priceText) : [item.priceText];
  return [item.name, item.description, ...(item.soldOut ? [] : prices)].filter(Boolean);
}

/** Checks that the page's list shows each item once, in order, with all of its text and tags. */
export function findMissingContent(slides, page) {
  const listSlides = slides.filter(slide => slide.kind === 'list');
  const items = (listSlides.length > 0 ? listSlides : slides).flatMap(listSlideItems);
  const indexes = items.map(item => item.itemIndex);
  if (indexes.join() !== [...page.items.keys()].join()) return [`the list holds the items [${indexes}]`];
  return page.items.flatMap((item, index) => {
    const shownText = items[index].texts.map(text => text.text).join('\n');
    const shownTags = items[index].tags.map(badge => badge.tag);
    return [
      ...listExpectedStrings(item).filter(text => !shownText.includes(text)),
      ...item.tags.filter(tag => !shownTags.includes(tag)),
    ].map(text => `item ${index} lacks "${text}"`);
  });
}
