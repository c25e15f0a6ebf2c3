import { deleteTemporaryPath } from '../../services/deleteTemporaryPath';
import type { Services } from '../../services/Services';
import { BackupError } from './BackupError';
import { MAX_BACKUP_BYTES } from './backupFormat';
import type { ProgressOptions } from './processInSequence';
import { stageBackup, type StagedBackup } from './stageBackup';

/** Lets the owner choose a file, and validates it. */
export async function pickBackup(
  { documentPicker, fileSystem }: Pick<Services, 'documentPicker' | 'fileSystem'>,
  options: ProgressOptions = {},
): Promise<StagedBackup> {
  const result = await documentPicker.pickDocument(MAX_BACKUP_BYTES);
  if (result.status !== 'picked') {
    const message = `pickDocument has the status ${result.status}`;
    throw result.status === 'failed' ? new Error(message) : new BackupError(result.status, message);
  }
  try {
    return await stageBackup(fileSystem, result.path, options);
  } finally {
    await deleteTemporaryPath(fileSystem, result.path);
  }
}
