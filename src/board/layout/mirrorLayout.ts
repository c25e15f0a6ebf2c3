import type { ItemLayout, LegendEntry, ListLayout, TextAlign, TextBox, TitleLayout } from './SlideLayout';

const MIRRORED_ALIGN: Record<TextAlign, TextAlign> = { left: 'right', center: 'center', right: 'left' };

export function mirrorRect<Shape extends { x: number; width: number }>(shape: Shape, axisX: number): Shape {
  return { ...shape, x: 2 * axisX - shape.x - shape.width };
}

function mirrorText(text: TextBox, axisX: number): TextBox {
  return { ...mirrorRect(text, axisX), align: MIRRORED_ALIGN[text.align] };
}

/** Reflects positions about the vertical line at `axisX`, for a right-to-left page. Glyphs are not reflected. */
export function mirrorItem(item: ItemLayout, axisX: number): ItemLayout {
  const { soldOutBadge, dots, photo } = item;
  return {
    itemIndex: item.itemIndex,
    bounds: mirrorRect(item.bounds, axisX),
    texts: item.texts.map(text => mirrorText(text, axisX)),
    tags: item.tags.map(tag => mirrorRect(tag, axisX)),
    soldOutBadge: soldOutBadge && {
      ...mirrorRect(soldOutBadge, axisX),
      label: mirrorText(soldOutBadge.label, axisX),
    },
    dots: dots && mirrorRect(dots, axisX),
    rules: item.rules.map(rule => mirrorRect(rule, axisX)),
    photo: photo && mirrorRect(photo, axisX),
  };
}

export function mirrorTitle(title: TitleLayout, axisX: number): TitleLayout {
  return {
    ...title,
    text: mirrorText(title.text, axisX),
    rotation: -title.rotation,
    bounds: mirrorRect(title.bounds, axisX),
    isMirrored: !title.isMirrored,
  };
}

export function mirrorList(list: ListLayout, axisX: number): ListLayout {
  const columns = list.columns.map(column => ({
    bounds: mirrorRect(column.bounds, axisX),
    priceLabels: column.priceLabels.map(label => mirrorText(label, axisX)),
    items: column.items.map(item => mirrorItem(item, axisX)),
    rowGaps: column.rowGaps.map(gap => mirrorRect(gap, axisX)),
  }));
  const gutters = list.gutters.map(gutter => mirrorRect(gutter, axisX));
  return { ...list, area: mirrorRect(list.area, axisX), columns, gutters };
}

export function mirrorLegend(legend: LegendEntry[], axisX: number): LegendEntry[] {
  return legend.map(({ badge, label }) => ({
    badge: mirrorRect(badge, axisX),
    label: mirrorText(label, axisX),
  }));
}
