import { createMenuDocument } from '../../src/domain/createMenuDocument';
import { createDefaultDisplaySettings } from '../../src/domain/screen';
import { buildMenuPayload } from '../../src/protocol/buildMenuPayload';

export const PRICE_FORMAT = { locale: 'en-GB', currency: 'GBP' };

export function createMenuDraft(overrides = {}) {
  return {
    name: 'Dinner',
    styleId: 'woodgrain',
    pages: [{ title: 'Mains', items: [{ name: 'Steak', priceCents: 2450 }] }],
    ...overrides,
  };
}

/** Ids count up from `id-1`, the menu's. */
export function createTestMenu(draftOverrides = {}) {
  let idCount = 0;
  const context = {
    createId: () => `id-${++idCount}`,
    timestamp: '2027-01-10T09:00:00.000Z',
    dwellSeconds: 15,
  };
  return createMenuDocument(createMenuDraft(draftOverrides), context);
}

export function createTestPayload(draftOverrides = {}, payloadOverrides = {}) {
  const settings = createDefaultDisplaySettings('Europe/London');
  return { ...buildMenuPayload(createTestMenu(draftOverrides), PRICE_FORMAT, settings), ...payloadOverrides };
}
