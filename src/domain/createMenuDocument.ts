import { DEFAULT_GLOW, type MenuAppearance } from './menu';
import type { MenuDocument, PageDocument } from './menuDocument';
import { normalizeItem } from './menuEdits';
import { ITEM_DEFAULTS, type ItemDraft, type MenuItem } from './menuItem';
import type { PageDraft } from './page';
import { normalizeText } from './text';

export interface MenuDraft extends Partial<MenuAppearance> {
  name: string;
  styleId: MenuAppearance['styleId'];
  pages: PageDraft[];
}

export interface DraftContext {
  createId: () => string;
  timestamp: string;
  /** Applies to pages whose draft has no `dwellSeconds`. */
  dwellSeconds: number;
}

export function createMenuItem(draft: ItemDraft, pageId: string, order: number, id: string): MenuItem {
  return normalizeItem({ ...ITEM_DEFAULTS, ...draft, id, pageId, order });
}

export function createPageDocument(
  draft: PageDraft,
  menuId: string,
  order: number,
  context: DraftContext,
): PageDocument {
  const id = context.createId();
  const items = draft.items.map((item, index) => createMenuItem(item, id, index, context.createId()));
  const defaults = { backgroundImageId: null, timeWindow: null, dwellSeconds: context.dwellSeconds };
  return { ...defaults, ...draft, title: normalizeText(draft.title), id, menuId, order, items };
}

/** Gives a draft its ids and defaults. The result is not validated. */
export function createMenuDocument(draft: MenuDraft, context: DraftContext): MenuDocument {
  const id = context.createId();
  return {
    textScale: 1,
    glow: DEFAULT_GLOW[draft.styleId],
    orientation: 'landscape',
    ...draft,
    name: normalizeText(draft.name),
    id,
    createdAt: context.timestamp,
    updatedAt: context.timestamp,
    version: 1,
    pages: draft.pages.map((page, index) => createPageDocument(page, id, index, context)),
  };
}
