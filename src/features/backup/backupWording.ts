import { formatCount } from '../../ui/wording';
import type { BackupFailure } from './BackupError';
import { MAX_BACKUP_BYTES } from './backupFormat';

const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;
const SMALLEST_MEGABYTES = 0.1;

export interface Notice {
  title: string;
  message: string;
}

/** `unexpected` is a failed file operation. */
type ReportedFailure = Exclude<BackupFailure, 'cancelled'> | 'unexpected';

const SIZE_LIMIT_TEXT = `${MAX_BACKUP_BYTES / BYTES_PER_GIGABYTE} GB`;

const NOTHING_CHANGED = 'Nothing on this phone has changed.';

export const RESTORE_NOTICES: Record<ReportedFailure, Notice> = {
  foreign: {
    title: 'That isn’t a backup',
    message: `Choose a zip file saved by Menu Board. Its name starts with “menu-board-backup”. ${NOTHING_CHANGED}`,
  },
  damaged: {
    title: 'That backup is damaged',
    message: `Part of it is missing or altered. Download it again, or choose another one. ${NOTHING_CHANGED}`,
  },
  newerVersion: {
    title: 'Update Menu Board first',
    message: `That backup was saved by a newer version of the app. ${NOTHING_CHANGED}`,
  },
  tooLarge: {
    title: 'That file is too large',
    message: `A backup is never more than ${SIZE_LIMIT_TEXT}. Choose another file. ${NOTHING_CHANGED}`,
  },
  noSpace: {
    title: 'This phone is too full',
    message: `Free up some space, then restore again. ${NOTHING_CHANGED}`,
  },
  unexpected: {
    title: 'Couldn’t restore that backup',
    message: `Check that the file has finished downloading and the phone has free space. ${NOTHING_CHANGED}`,
  },
};

export function getSaveNotice(failure: ReportedFailure): Notice {
  if (failure === 'tooLarge') {
    return {
      title: 'Too much for one backup',
      message: `A backup holds up to ${SIZE_LIMIT_TEXT}. Remove photos or menus you no longer use, then try again.`,
    };
  }
  if (failure === 'noSpace') {
    return {
      title: 'This phone is too full',
      message: 'Your menus are safe. Free up some space, then try again.',
    };
  }
  return {
    title: 'Couldn’t save the backup',
    message: 'Your menus are safe. Try again, or save it somewhere else.',
  };
}

export function getLostPhotosNotice(lostImageCount: number): Notice {
  return {
    title: `Saved without ${formatCount(lostImageCount, 'photo')}`,
    message: 'Photos that are no longer on this phone were left out. Everything else is in the backup.',
  };
}

/** Returns "6 menus, 4 screens", which wraps only at the comma. */
export function formatContents(menuCount: number, screenCount: number): string {
  const counts = [formatCount(menuCount, 'menu'), formatCount(screenCount, 'screen')];
  return counts.map(count => count.replace(' ', '\u00a0')).join(', ');
}

/** Returns "12 (5.4 MB)", or "None". */
export function formatPhotoSummary(imageCount: number, byteCount: number): string {
  if (imageCount === 0) return 'None';
  return `${imageCount} (${Math.max(byteCount / BYTES_PER_MEGABYTE, SMALLEST_MEGABYTES).toFixed(1)} MB)`;
}
