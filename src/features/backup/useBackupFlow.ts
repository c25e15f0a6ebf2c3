import { useEffect, useRef, useState } from 'react';
import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import { deleteTemporaryPath } from '../../services/deleteTemporaryPath';
import { useServices } from '../../services/ServicesContext';
import { useLibrary } from '../../store/LibraryContext';
import { useHaptics } from '../../ui/useHaptics';
import { BackupError } from './BackupError';
import { getOmittedPhotosNotice, getSaveNotice, RESTORE_NOTICES, type Notice } from './backupNotices';
import { pickBackup } from './pickBackup';
import type { ProgressOptions } from './processInSequence';
import { restoreBackup } from './restoreBackup';
import { saveBackup } from './saveBackup';
import type { StagedBackup } from './stageBackup';

export type BackupTask = 'saving' | 'checking' | 'restoring';

/** `totalCount` is the number of photos, and 0 until the first one is done. */
export interface RunningState {
  status: 'running';
  task: BackupTask;
  completedCount: number;
  totalCount: number;
}

type BackupState =
  | { status: 'idle' }
  | RunningState
  | { status: 'confirming'; backup: StagedBackup }
  | { status: 'succeeded'; message: string }
  | { status: 'notice'; notice: Notice };

interface BackupFlow {
  state: BackupState;
  startBackup(): void;
  startRestore(): void;
  confirmRestore(backup: StagedBackup): void;
  discardBackup(backup: StagedBackup): void;
  cancelTask(): void;
  dismissNotice(): void;
}

const IDLE_STATE: BackupState = { status: 'idle' };

function getFailureState(task: BackupTask, error: unknown): BackupState {
  const failure = error instanceof BackupError ? error.failure : 'unexpected';
  if (failure === 'cancelled') return IDLE_STATE;
  return { status: 'notice', notice: task === 'saving' ? getSaveNotice(failure) : RESTORE_NOTICES[failure] };
}

export function useBackupFlow(): BackupFlow {
  const services = useServices();
  const library = useLibrary();
  const network = usePlayerNetwork();
  const triggerHaptic = useHaptics();
  const [state, setState] = useState<BackupState>(IDLE_STATE);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(
    task: BackupTask,
    run: (options: ProgressOptions) => Promise<BackupState>,
  ): Promise<void> {
    // A double tap arrives before the buttons are replaced.
    if (controllerRef.current) return;
    const { signal } = (controllerRef.current = new AbortController());
    const onProgress = (completedCount: number, totalCount: number): void =>
      setState({ status: 'running', task, completedCount, totalCount });

    onProgress(0, 0);
    const result = await run({ signal, onProgress }).catch(error => getFailureState(task, error));
    controllerRef.current = null;
    if (result.status === 'succeeded') triggerHaptic('success');
    if (result.status === 'notice') triggerHaptic('error');
    setState(result);
  }

  return {
    state,
    startBackup: () =>
      void runTask('saving', async options => {
        const { omittedImageCount } = await saveBackup(services, library, options);
        return omittedImageCount > 0
          ? { status: 'notice', notice: getOmittedPhotosNotice(omittedImageCount) }
          : { status: 'succeeded', message: 'Backup saved' };
      }),
    startRestore: () =>
      void runTask('checking', async options => ({
        status: 'confirming',
        backup: await pickBackup(services, options),
      })),
    confirmRestore: backup =>
      void runTask('restoring', async options => {
        // A publish that ended after the restore would record a replaced menu as the screen's snapshot.
        network.stopPublishing(library.listScreens().map(screen => screen.id));
        await restoreBackup(services.fileSystem, library, backup, options);
        return { status: 'succeeded', message: 'Backup restored' };
      }),
    discardBackup(backup) {
      setState(IDLE_STATE);
      void deleteTemporaryPath(services.fileSystem, backup.directory);
    },
    cancelTask: () => controllerRef.current?.abort(),
    dismissNotice: () => setState(IDLE_STATE),
  };
}
