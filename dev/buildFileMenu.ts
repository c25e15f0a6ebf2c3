import { randomUUID } from 'node:crypto';
import { createMenuDocument, type MenuDraft } from '../src/domain/createMenuDocument';
import { MIN_DWELL_SECONDS } from '../src/domain/page';
import { createDefaultDisplaySettings } from '../src/domain/screen';
import { buildMenuPayload } from '../src/protocol/buildMenuPayload';
import type { PayloadMenu } from '../src/protocol/menuPayload';
import type { MenuFile } from './parseMenuFile';

/** Returns a menu file as a TV receives it: with formatted prices and without empty pages. */
export function buildFileMenu(file: MenuFile, appearance: Omit<MenuDraft, 'name' | 'pages'>): PayloadMenu {
  const { name, pages, locale, currency } = file;
  const context = {
    createId: randomUUID,
    timestamp: new Date().toISOString(),
    dwellSeconds: MIN_DWELL_SECONDS,
  };
  const menu = createMenuDocument({ name, pages, ...appearance }, context);
  return buildMenuPayload(menu, { locale, currency }, createDefaultDisplaySettings('UTC')).menu;
}
