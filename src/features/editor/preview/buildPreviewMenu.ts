import type { Orientation } from '../../../domain/menu';
import type { MenuDocument, PageDocument } from '../../../domain/menuDocument';
import type { PriceFormat } from '../../../domain/priceFormat';
import { createDefaultDisplaySettings } from '../../../domain/screen';
import { buildMenuPayload } from '../../../protocol/buildMenuPayload';
import { getDisplayedPayload } from '../../../protocol/getDisplayedPayload';
import type { PayloadMenu, PayloadPage } from '../../../protocol/menuPayload';
import type { PayloadForm } from '../../../protocol/publishedSnapshot';

/** A payload needs display settings, and no slide of a menu depends on them. */
const DISPLAY_SETTINGS = createDefaultDisplaySettings('UTC');

/** An unchanged page keeps its identity, so a keystroke converts and lays out one page only. */
const pageCache = new WeakMap<PageDocument, { formatKey: string; payloadPage: PayloadPage }>();

function buildPreviewPage(
  menu: MenuDocument,
  page: PageDocument,
  priceFormat: PriceFormat,
  form: PayloadForm,
): PayloadPage {
  const formatKey = `${priceFormat.locale} ${priceFormat.currency} ${form}`;
  const cached = pageCache.get(page);
  if (cached?.formatKey === formatKey) return cached.payloadPage;

  const payload = buildMenuPayload({ ...menu, pages: [page] }, priceFormat, DISPLAY_SETTINGS);
  const [payloadPage = { ...page, items: [] }] = getDisplayedPayload({ payload, form, priceFormat }).menu
    .pages;
  pageCache.set(page, { formatKey, payloadPage });
  return payloadPage;
}

/** A player of the basic form has no portrait mode. */
export function getPreviewOrientation(orientation: Orientation, form: PayloadForm): Orientation {
  return form === 'basic' ? 'landscape' : orientation;
}

/** Returns the menu as a TV draws it, plus the empty pages that publishing leaves out. */
export function buildPreviewMenu(
  menu: MenuDocument,
  priceFormat: PriceFormat,
  form: PayloadForm,
): PayloadMenu {
  return {
    ...menu,
    orientation: getPreviewOrientation(menu.orientation, form),
    pages: menu.pages.map(page => buildPreviewPage(menu, page, priceFormat, form)),
  };
}
