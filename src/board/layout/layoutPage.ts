import { DIETARY_TAGS, type DietaryTag } from '../../domain/menuItem';
import { excludeFooter, PANEL_TEXT_BOXES, TEXT_BOXES } from './boardGeometry';
import { getBottom, getCenter, insetRect, type Rect } from './geometry';
import type { LayoutContext } from './LayoutContext';
import { layoutFooter } from './layoutFooter';
import { layoutFullScreenSlide } from './layoutFullScreenSlide';
import { layoutItems } from './layoutItems';
import { layoutStandaloneTitle, layoutTitle } from './layoutTitle';
import { mirrorList, mirrorTitle } from './mirrorLayout';
import type { ItemContent, PageContent } from './PageContent';
import type { Backdrop, ListLayout, ListSlideLayout, SlideLayout } from './SlideLayout';
import { isMostlyRightToLeft } from './textDirection';

const STANDALONE_TITLE_SCALE = 1.5;
const PANEL_OUTSET = { x: 82, y: 48 };

function getBackdrop(imageId: string | null, box: Rect, isOnPanel: boolean): Backdrop {
  if (imageId === null) return { kind: 'texture' };
  if (!isOnPanel) return { kind: 'scrim', imageId };
  return { kind: 'panel', imageId, panel: insetRect(box, -PANEL_OUTSET.x, -PANEL_OUTSET.y) };
}

function getFooterBounds(listArea: Rect, box: Rect): Rect {
  return { ...listArea, y: getBottom(listArea), height: getBottom(box) - getBottom(listArea) };
}

function listShownTags(list: ListLayout): DietaryTag[] {
  const badges = list.columns.flatMap(column => column.items).flatMap(item => item.tags);
  return DIETARY_TAGS.filter(tag => badges.some(badge => badge.tag === tag));
}

function layoutSlideWithoutItems(
  { title, backgroundImageId }: PageContent,
  context: LayoutContext,
): ListSlideLayout {
  const { style, measurer, orientation } = context;
  const box = (backgroundImageId ? PANEL_TEXT_BOXES : TEXT_BOXES)[orientation];
  const header = { box, title, titleScale: STANDALONE_TITLE_SCALE, centerY: getCenter(box).y };
  const emptyArea = excludeFooter(style.getBody({ ...header, title: '' }), box, false);
  const isPhotoAlone = backgroundImageId !== null && title === '';
  return {
    kind: 'list',
    backdrop: isPhotoAlone
      ? { kind: 'photo', imageId: backgroundImageId }
      : getBackdrop(backgroundImageId, box, true),
    box,
    title: title === '' ? null : layoutStandaloneTitle(header, style, measurer),
    list: null,
    footer: layoutFooter([], getFooterBounds(emptyArea, box), context),
  };
}

function layoutListSlides(page: PageContent, context: LayoutContext): ListSlideLayout[] {
  const { box, isOnPanel, titleScale, lists } = layoutItems(page, context);
  const header = { box, title: page.title, titleScale };
  const title = layoutTitle(header, context.style, context.measurer);

  const isMirrored = isMostlyRightToLeft(page.items.map(item => item.name));
  const axisX = getCenter(box).x;
  return (isMirrored ? lists.map(list => mirrorList(list, axisX)) : lists).map(list => ({
    kind: 'list',
    backdrop: getBackdrop(page.backgroundImageId, box, isOnPanel),
    box,
    title: title && isMirrored ? mirrorTitle(title, axisX) : title,
    list,
    footer: layoutFooter(listShownTags(list), getFooterBounds(list.area, box), context, isMirrored),
  }));
}

function hasFullScreenSlide(item: ItemContent): item is ItemContent & { imageId: string } {
  return item.fullScreen && item.imageId !== null && !item.soldOut;
}

/** Returns a page's slides in order: its list, on as many slides as it needs, then its full-screen item. */
export function layoutPage(page: PageContent, context: LayoutContext): SlideLayout[] {
  if (page.items.length === 0) return [layoutSlideWithoutItems(page, context)];
  const fullScreenItem = page.items.find(hasFullScreenSlide);
  if (!fullScreenItem) return layoutListSlides(page, context);

  const fullScreenSlide = layoutFullScreenSlide(fullScreenItem, page.items.indexOf(fullScreenItem), context);
  return page.items.length === 1 ? [fullScreenSlide] : [...layoutListSlides(page, context), fullScreenSlide];
}
