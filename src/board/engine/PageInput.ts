import { getBoardStrings } from '../../domain/boardStrings/getBoardStrings';
import type { MenuAppearance } from '../../domain/menu';
import { getPageContent, type PageContent } from '../layout/PageContent';
import { listStyleFonts } from '../styles/listStyleFonts';
import { getBoardStyle } from '../styles/getBoardStyle';
import type { FontRequest } from '../text/createFontLibrary';

/** A page with everything that its layout depends on. */
export interface PageInput extends Omit<MenuAppearance, 'glow'> {
  content: PageContent;
  locale: string;
  /** Inputs with equal keys have equal layouts. */
  key: string;
  fontRequest: FontRequest;
}

/** Pages are immutable, so one that is passed again is not serialized again. */
const serializedPages = new WeakMap<PageContent, string>();

export function createPageInput(
  page: PageContent,
  appearance: Omit<MenuAppearance, 'glow'>,
  locale: string,
): PageInput {
  const { styleId, textScale, orientation } = appearance;
  const serializedPage = serializedPages.get(page) ?? JSON.stringify(getPageContent(page));
  serializedPages.set(page, serializedPage);
  const { soldOut, tags } = getBoardStrings(locale);
  const text = [serializedPage, soldOut, ...Object.values(tags)].join(' ');
  return {
    content: page,
    styleId,
    textScale,
    orientation,
    locale,
    key: `${styleId} ${textScale} ${orientation} ${locale} ${serializedPage}`,
    fontRequest: { fonts: listStyleFonts(getBoardStyle(styleId)), text, locale },
  };
}
