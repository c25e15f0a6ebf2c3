import type { Screen } from '../../domain/screen';
import type { Player } from '../../network/presence/player';
import { hasMenuChanged, isOutOfDate } from '../../protocol/isOutOfDate';
import type { PayloadForm } from '../../protocol/publishedSnapshot';
import type { DeviceLocale } from '../../services/Localization';
import type { Queries } from '../../store/createQueries';
import { getPriceFormat } from '../../store/getPriceFormat';
import type { FailedJob, MenuReference, ScreenStatus } from './ScreenStatus';

export interface StatusSources {
  queries: Queries;
  players: ReadonlyMap<string, Player>;
  deviceLocale: DeviceLocale;
}

/** A `ScreenStatus` without the fields that depend on the time and on the phone's network. */
export type ScreenSummary = Omit<ScreenStatus, 'connection' | 'scheduleState'> & { isOnline: boolean };

export function getScreenForm(screen: Screen): PayloadForm {
  return screen.hasExtendedMenu ? 'extended' : 'basic';
}

/** A screen without an assigned menu has nothing to publish, so it is never out of date. */
export function isScreenOutOfDate(
  { queries, players, deviceLocale }: StatusSources,
  screen: Screen,
): boolean {
  const menu = screen.assignedMenuId === null ? undefined : queries.getMenu(screen.assignedMenuId);
  if (!menu) return false;
  const inputs = {
    menu,
    displaySettings: queries.getDisplaySettings(screen.id, deviceLocale.timezone),
    priceFormat: getPriceFormat(queries.getSettings(), deviceLocale),
    form: getScreenForm(screen),
  };
  return isOutOfDate(inputs, queries.getSnapshot(screen.id), players.get(screen.id)?.report ?? null);
}

function createMenuReference(menu: MenuReference | undefined): MenuReference | null {
  return menu ? { id: menu.id, name: menu.name } : null;
}

function findFailedJob(queries: Queries, screenId: string): FailedJob | null {
  const job = queries.listPublishJobs().findLast(candidate => candidate.screenId === screenId);
  if (job?.state !== 'failed' || job.error === 'stopped') return null;
  const menu =
    job.content === 'menu' ? queries.getMenu(job.menuId) : queries.getSnapshot(screenId)?.payload.menu;
  return menu ? { menuId: menu.id, menuName: menu.name, content: job.content } : null;
}

function summarizePlayer(
  player: Player | undefined,
): Pick<ScreenSummary, 'isCompatible' | 'duplicateAddress' | 'clockOffsetMinutes' | 'isPlayerEmpty'> {
  return {
    isCompatible: player?.isCompatible ?? true,
    duplicateAddress: player?.duplicateAddress ?? null,
    clockOffsetMinutes: player?.report?.clockOffsetMinutes ?? null,
    isPlayerEmpty: player?.report ? !player.report.menuVersion : false,
  };
}

function summarizeSavedScreen(sources: StatusSources, screen: Screen): ScreenSummary {
  const { queries, players } = sources;
  const assignedMenu = screen.assignedMenuId === null ? undefined : queries.getMenu(screen.assignedMenuId);
  const snapshot = queries.getSnapshot(screen.id);
  return {
    ...summarizePlayer(players.get(screen.id)),
    id: screen.id,
    name: screen.name,
    address: { host: screen.host, port: screen.port },
    isSaved: true,
    isOnline: screen.online,
    form: getScreenForm(screen),
    assignedMenu: createMenuReference(assignedMenu),
    publishedMenu: createMenuReference(
      snapshot && (queries.getMenu(snapshot.payload.menu.id) ?? snapshot.payload.menu),
    ),
    lastPublishedAt: screen.lastPublishedAt,
    isOutOfDate: isScreenOutOfDate(sources, screen),
    hasUnpublishedEdits: assignedMenu !== undefined && (!snapshot || hasMenuChanged(assignedMenu, snapshot)),
    failedJob: findFailedJob(queries, screen.id),
  };
}

function summarizeNewPlayer(player: Player): ScreenSummary {
  return {
    ...summarizePlayer(player),
    id: player.id,
    name: player.name,
    address: player.address,
    isSaved: false,
    isOnline: true,
    form: player.form ?? 'extended',
    assignedMenu: null,
    publishedMenu: null,
    lastPublishedAt: null,
    isOutOfDate: false,
    hasUnpublishedEdits: false,
    failedJob: null,
  };
}

/** Returns the saved screens in the order of saving, then the newly found TVs in the order of discovery. */
export function listScreenSummaries(sources: StatusSources): ScreenSummary[] {
  const { queries, players } = sources;
  const newPlayers = [...players.values()].filter(
    player => player.isAdvertised && player.isOnline && !queries.getScreen(player.id),
  );
  return [
    ...queries.listScreens().map(screen => summarizeSavedScreen(sources, screen)),
    ...newPlayers.map(summarizeNewPlayer),
  ];
}
