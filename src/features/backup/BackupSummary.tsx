import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useLibrary } from '../../store/LibraryContext';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { formatClockTime, formatDate } from '../../ui/timeText';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { useDeviceLocale } from '../../ui/useDeviceLocale';
import { listUsedImages, sumImageBytes } from './backupImages';
import { formatContents, formatPhotoSummary } from './summaryText';

/** Returns "3 Jan, 4:12 pm". */
function formatDateAndTime(timestamp: string, currentTimeMs: number, is24HourClock: boolean): string {
  const time = DateTime.fromISO(timestamp).toFormat('HH:mm', { locale: 'en' });
  return `${formatDate(timestamp, currentTimeMs)}, ${formatClockTime(time, is24HourClock)}`;
}

export function BackupSummary(): ReactElement {
  const library = useLibrary();
  const currentTimeMs = useCurrentTime();
  const { is24HourClock } = useDeviceLocale();
  const { contents, photos, lastBackupAt } = useLibraryQuery(() => {
    const data = library.exportData();
    const images = listUsedImages(data);
    return {
      contents: formatContents(data.menus.length, data.screens.length),
      photos: formatPhotoSummary(images.length, sumImageBytes(images)),
      lastBackupAt: data.settings.lastBackupAt,
    };
  });
  return (
    <ListGroup>
      <ListRow title="In the backup" value={contents} />
      <ListRow title="Photos" value={photos} />
      <ListRow
        title="Last backup"
        value={lastBackupAt ? formatDateAndTime(lastBackupAt, currentTimeMs, is24HourClock) : 'Never'}
      />
    </ListGroup>
  );
}
