import isEqual from 'fast-deep-equal';
import type { Menu } from '../domain/menu';
import type { PriceFormat } from '../domain/priceFormat';
import type { DisplaySettings } from '../domain/screen';
import { buildDisplayFields } from './buildMenuPayload';
import type { PlayerInfo } from './playerInfo';
import type { PayloadForm, PublishedSnapshot } from './publishedSnapshot';

/** What a publish to a screen would send now. */
interface PublishInputs {
  menu: Pick<Menu, 'id' | 'version'>;
  displaySettings: DisplaySettings;
  priceFormat: PriceFormat;
  form: PayloadForm;
}

type ReportedMenu = Pick<PlayerInfo, 'menuId' | 'menuVersion'>;

/** Returns whether `menu` is another menu than the published one, or has been edited since. */
export function hasMenuChanged(menu: PublishInputs['menu'], { payload }: PublishedSnapshot): boolean {
  return menu.id !== payload.menu.id || menu.version !== payload.menu.version;
}

/** A basic player reports no `menuId`, so its version alone decides. */
function isSnapshotOnPlayer({ payload }: PublishedSnapshot, { menuId, menuVersion }: ReportedMenu): boolean {
  return menuVersion === payload.menu.version && (menuId === undefined || menuId === payload.menu.id);
}

/** Returns whether a publish would change what the TV holds. Builds no payload, so it can run on every edit. */
export function isOutOfDate(
  { menu, displaySettings, priceFormat, form }: PublishInputs,
  snapshot: PublishedSnapshot | undefined,
  reportedMenu: ReportedMenu | null,
): boolean {
  if (!snapshot) return true;
  const { menu: publishedMenu, locale, ...publishedDisplayFields } = snapshot.payload;
  return (
    hasMenuChanged(menu, snapshot) ||
    form !== snapshot.form ||
    !isEqual(priceFormat, snapshot.priceFormat) ||
    !isEqual(buildDisplayFields(displaySettings), publishedDisplayFields) ||
    (reportedMenu !== null && !isSnapshotOnPlayer(snapshot, reportedMenu))
  );
}
