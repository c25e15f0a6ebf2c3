import type { PayloadItem, PayloadPage } from '../../protocol/menuPayload';

export interface SizeContent {
  label: string;
  priceText: string | null;
}

export interface ItemContent extends Pick<
  PayloadItem,
  'name' | 'description' | 'priceText' | 'imageId' | 'fullScreen' | 'soldOut' | 'tags'
> {
  sizes: SizeContent[];
}

/** The fields of a page that show on the board. Equal content gives equal slides, whatever the ids. */
export interface PageContent extends Pick<PayloadPage, 'title' | 'backgroundImageId'> {
  items: ItemContent[];
}

export function getPageContent({ title, backgroundImageId, items }: PageContent): PageContent {
  return {
    title,
    backgroundImageId,
    items: items.map(({ name, description, priceText, imageId, fullScreen, soldOut, tags, sizes }) => ({
      name,
      description,
      priceText,
      imageId,
      fullScreen,
      soldOut,
      tags,
      sizes: sizes.map(size => ({ label: size.label, priceText: size.priceText })),
    })),
  };
}
