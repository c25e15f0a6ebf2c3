import type { Orientation } from '../../domain/menu';
import { BOARD_BOUNDS } from '../layout/boardGeometry';
import { insetRect, type Rect } from '../layout/geometry';
import { listSlideItems } from '../layout/slideContents';
import type {
  FullScreenSlideLayout,
  ItemLayout,
  ListLayout,
  ListSlideLayout,
  SlideLayout,
} from '../layout/SlideLayout';
import type { BoardStyle, StyleContext } from '../styles/BoardStyle';
import { drawBackdrop, drawPanelShadow, drawTextureCenter } from './drawBackdrop';
import { drawFooter, type SlidePosition } from './drawFooter';
import { drawItem, listGlowingTexts } from './drawItems';
import type { Painter, PhotoSource } from './Painter';

/** Glow lightens what lies behind light text, so dark styles use less of it over a photo. */
const DARK_PHOTO_GLOW_FACTOR = 0.6;

/** How far accents and outlines may reach past a text area. */
const INK_MARGIN = 40;

interface SlideAppearance {
  style: BoardStyle;
  orientation: Orientation;
  glow: number;
  /** Null hides the page marks. */
  position: SlidePosition | null;
}

function getDishPhotoSource(imageId: string, list: ListLayout): PhotoSource {
  return { imageId, variant: list.kind === 'cards' ? 'full' : 'small' };
}

/** Returns the photos that `drawSlide` draws. */
export function listSlidePhotos(slide: SlideLayout): PhotoSource[] {
  if (slide.kind === 'fullScreen') return [{ imageId: slide.imageId, variant: 'full' }];
  const { backdrop, list } = slide;
  const dishPhotos = listSlideItems(slide).flatMap(({ photo }) =>
    photo && list ? [getDishPhotoSource(photo.imageId, list)] : [],
  );
  return backdrop.kind === 'texture'
    ? dishPhotos
    : [{ imageId: backdrop.imageId, variant: 'full' }, ...dishPhotos];
}

function drawDishPhotos(painter: Painter, items: ItemLayout[], list: ListLayout, style: BoardStyle): void {
  for (const { photo, itemIndex } of items) {
    if (!photo) continue;
    const source = getDishPhotoSource(photo.imageId, list);
    style.drawPhotoFrame(painter, {
      bounds: photo,
      itemIndex,
      drawImage: destination => painter.drawPhoto(source, destination),
    });
  }
}

function drawItemGlow(
  painter: Painter,
  items: ItemLayout[],
  area: Rect,
  nameSize: number,
  { style, glow }: SlideAppearance,
): void {
  if (glow === 0) return;
  style.drawGlow(painter, {
    texts: listGlowingTexts(items, style),
    bounds: insetRect(area, -INK_MARGIN),
    nameSize,
    glow,
  });
}

function drawListSlide(painter: Painter, slide: ListSlideLayout, appearance: SlideAppearance): void {
  const { backdrop, box, title, list, footer } = slide;
  const { style, orientation, position } = appearance;
  drawBackdrop(painter, backdrop, style, orientation);
  if (backdrop.kind === 'photo') return;

  const board = BOARD_BOUNDS[orientation];
  const glow =
    appearance.glow * (backdrop.kind !== 'texture' && style.tone === 'dark' ? DARK_PHOTO_GLOW_FACTOR : 1);
  const surface = backdrop.kind === 'panel' ? backdrop.panel : board;
  const context: StyleContext = { board, surface, box, backdrop: backdrop.kind, glow, title };
  const items = listSlideItems(slide);
  style.drawFrame(painter, context);
  if (title) style.drawTitle(painter, title, context);
  if (list) {
    style.drawDividers(painter, list, footer, context);
    drawDishPhotos(painter, items, list, style);
    drawItemGlow(painter, items, list.area, list.nameSize, { ...appearance, glow });
    style.drawTextLayer(painter, insetRect(list.area, -INK_MARGIN), () => {
      for (const label of list.columns.flatMap(column => column.priceLabels)) {
        painter.drawText(label, { color: style.colors.priceLabel });
      }
      for (const item of items) drawItem(painter, item, style);
    });
  }
  drawFooter(painter, footer, position, style);
}

function drawFullScreenSlide(
  painter: Painter,
  slide: FullScreenSlideLayout,
  appearance: SlideAppearance,
): void {
  const { imageId, plate, item, nameSize } = slide;
  const { style, orientation, glow } = appearance;
  drawBackdrop(painter, { kind: 'photo', imageId }, style, orientation);
  drawPanelShadow(painter, plate);
  drawTextureCenter(painter, plate, style, orientation, 1);
  style.drawPlateBorder(painter, plate, glow);
  drawItemGlow(painter, [item], item.bounds, nameSize, appearance);
  style.drawTextLayer(painter, plate, () => drawItem(painter, item, style));
}

export function drawSlide(painter: Painter, slide: SlideLayout, appearance: SlideAppearance): void {
  if (slide.kind === 'list') drawListSlide(painter, slide, appearance);
  else drawFullScreenSlide(painter, slide, appearance);
}
