import { formatCount } from '../../ui/wording';
import type { BackupFailure } from './BackupError';
import { MAX_BACKUP_BYTES } from './backupFormat';

const BYTES_PER_GIGABYTE = 1e9;

export interface Notice {
  title: string;
  message: string;
}

/** `unexpected` is a failed file operation. */
type ReportedFailure = Exclude<BackupFailure, 'cancelled'> | 'unexpected';

const SIZE_LIMIT_TEXT = `${MAX_BACKUP_BYTES / BYTES_PER_GIGABYTE} GB`;

const UNCHANGED_TEXT = 'Nothing on this phone has changed.';

export const RESTORE_NOTICES: Record<ReportedFailure, Notice> = {
  foreign: {
    title: 'That isn’t a backup',
    message: `Choose a zip file saved by Menu Board. Its name starts with “menu-board-backup”. ${UNCHANGED_TEXT}`,
  },
  damaged: {
    title: 'That backup is damaged',
    message: `Part of it is missing or altered. Download it again, or choose another one. ${UNCHANGED_TEXT}`,
  },
  newerVersion: {
    title: 'Update Menu Board first',
    message: `That backup was saved by a newer version of the app. ${UNCHANGED_TEXT}`,
  },
  tooLarge: {
    title: 'That file is too large',
    message: `A backup is never more than ${SIZE_LIMIT_TEXT}. Choose another file. ${UNCHANGED_TEXT}`,
  },
  noSpace: {
    title: 'This phone is too full',
    message: `Free up some space, then restore again. ${UNCHANGED_TEXT}`,
  },
  unexpected: {
    title: 'Couldn’t restore that backup',
    message: `Check that the file has finished downloading and the phone has free space. ${UNCHANGED_TEXT}`,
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

export function getOmittedPhotosNotice(omittedImageCount: number): Notice {
  return {
    title: `Saved without ${formatCount(omittedImageCount, 'photo')}`,
    message: 'Photos that are no longer on this phone were left out. Everything else is in the backup.',
  };
}
