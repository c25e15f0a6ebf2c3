import * as v from 'valibot';
import { publishJobSchema, type PublishJob } from '../domain/publishJob';
import type { Schedule } from '../domain/schedule';
import { screenSchema, type Screen } from '../domain/screen';
import { normalizeText } from '../domain/text';
import type { PublishedSnapshot } from '../protocol/publishedSnapshot';
import type { ActionDependencies } from './ActionDependencies';
import { scheduleRowSchema, snapshotRowSchema } from './libraryData';

type NewScreen = Pick<Screen, 'id' | 'name' | 'host' | 'port' | 'lastSeenAt' | 'hasExtendedMenu'>;
type ScreenChanges = Partial<Omit<Screen, 'id' | 'publishedVersion' | 'lastPublishedAt'>>;

/** An invalid value throws and changes nothing. An action on a forgotten screen is ignored. */
export interface ScreenActions {
  /** Does nothing if the screen is saved already. */
  addScreen(screen: NewScreen): void;
  updateScreen(screenId: string, changes: ScreenChanges): void;
  setSchedule(screenId: string, schedule: Schedule): void;
  /** Removes the screen with its schedule, snapshot and jobs. */
  forgetScreen(screenId: string): void;
  /** Stores what the TV accepted, and assigns that menu unless it was deleted during the publish. */
  recordPublish(screenId: string, snapshot: PublishedSnapshot): void;
  /** Adds or updates a job, and removes the screen's other finished jobs. */
  setPublishJob(job: PublishJob): void;
}

const SCREEN_DEFAULTS = {
  online: true,
  assignedMenuId: null,
  publishedVersion: null,
  lastPublishedAt: null,
  closedMode: 'slide',
  portraitRotation: 90,
} as const;

export function createScreenActions({ database, getDraftContext }: ActionDependencies): ScreenActions {
  const { menus, screens, schedules, snapshots, publishJobs } = database.tables;

  function writeScreen(screen: Screen): void {
    if (screen.assignedMenuId !== null && !menus.getRow(screen.assignedMenuId)) {
      throw new RangeError(`assignedMenuId must name a stored menu, received "${screen.assignedMenuId}"`);
    }
    screens.setRow(v.parse(screenSchema, { ...screen, name: normalizeText(screen.name) }));
  }

  function changeScreen(screenId: string, write: (screen: Screen) => void): void {
    const screen = screens.getRow(screenId);
    if (screen) database.runTransaction(() => write(screen));
  }

  function deleteJobs(screenId: string, shouldDelete: (job: PublishJob) => boolean): void {
    const jobs = publishJobs.listRows().filter(job => job.screenId === screenId && shouldDelete(job));
    jobs.forEach(job => publishJobs.deleteRow(job.id));
  }

  return {
    addScreen(screen) {
      if (!screens.getRow(screen.id))
        database.runTransaction(() => writeScreen({ ...SCREEN_DEFAULTS, ...screen }));
    },
    updateScreen: (screenId, changes) =>
      changeScreen(screenId, screen => writeScreen({ ...screen, ...changes })),
    setSchedule: (screenId, schedule) =>
      changeScreen(screenId, () =>
        schedules.setRow(v.parse(scheduleRowSchema, { ...schedule, id: screenId })),
      ),
    forgetScreen: screenId =>
      changeScreen(screenId, () => {
        [screens, schedules, snapshots].forEach(table => table.deleteRow(screenId));
        deleteJobs(screenId, () => true);
      }),
    recordPublish: (screenId, snapshot) =>
      changeScreen(screenId, screen => {
        const { id: menuId, version } = snapshot.payload.menu;
        snapshots.setRow(v.parse(snapshotRowSchema, { ...snapshot, id: screenId }));
        writeScreen({
          ...screen,
          assignedMenuId: menus.getRow(menuId) ? menuId : null,
          publishedVersion: version,
          lastPublishedAt: getDraftContext().timestamp,
        });
      }),
    setPublishJob: job =>
      changeScreen(job.screenId, () => {
        deleteJobs(job.screenId, other => other.id !== job.id && ['done', 'failed'].includes(other.state));
        publishJobs.setRow(v.parse(publishJobSchema, job));
      }),
  };
}
