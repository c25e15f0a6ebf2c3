import type { ItemLayout, SlideLayout, TextBox, TitleLayout } from './SlideLayout';

export function listSlideItems(slide: SlideLayout): ItemLayout[] {
  if (slide.kind === 'fullScreen') return [slide.item];
  return slide.list?.columns.flatMap(column => column.items) ?? [];
}

function listItemTexts(item: ItemLayout): TextBox[] {
  return item.soldOutBadge ? [...item.texts, item.soldOutBadge.label] : item.texts;
}

/** Returns the title's text with the rectangle that encloses it after rotation. */
export function getRotatedTitleBox({ text, bounds }: TitleLayout): TextBox {
  return { ...text, ...bounds };
}

/** Returns the slide's text in reading order. */
export function listSlideTexts(slide: SlideLayout): TextBox[] {
  if (slide.kind === 'fullScreen') return listItemTexts(slide.item);
  const { title, list, footer } = slide;
  return [
    ...(title ? [getRotatedTitleBox(title)] : []),
    ...(list?.columns ?? []).flatMap(column => [
      ...column.priceLabels,
      ...column.items.flatMap(listItemTexts),
    ]),
    ...footer.legend.map(entry => entry.label),
  ];
}
