import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { IconCircle } from '../../ui/IconCircle';
import { Message } from '../../ui/Message';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { RouteContainer } from '../../ui/RouteContainer';
import { SPACING } from '../../ui/tokens';
import { announceMessage } from '../../ui/useAnnouncement';
import type { RouteProps } from '../routes';
import { BackupProgress } from './BackupProgress';
import { BackupSummary } from './BackupSummary';
import { BoardFan } from './BoardFan';
import { RestoreDialog } from './RestoreDialog';
import { SuccessLine } from './SuccessLine';
import { useBackupFlow } from './useBackupFlow';

export function BackupRoute({ navigation }: RouteProps<'Backup'>): ReactElement {
  const flow = useBackupFlow();
  const { state } = flow;
  const hasMenus = useLibraryQuery(queries => queries.listMenus().length > 0);

  // An edit made while a restore runs would be replaced without warning.
  const isRestoring = state.status === 'running' && state.task === 'restoring';
  usePreventRemove(isRestoring, () => announceMessage('Wait for the restore to finish.'));

  const footer =
    state.status === 'running' ? (
      <BackupProgress state={state} onCancel={flow.cancelTask} />
    ) : (
      <>
        {state.status === 'succeeded' && <SuccessLine message={state.message} />}
        <Button
          label="Save a backup"
          icon={Share}
          variant={hasMenus ? 'primary' : 'secondary'}
          onPress={flow.startBackup}
        />
        <Button
          label="Restore from a backup"
          icon={ArchiveRestore}
          variant={hasMenus ? 'secondary' : 'primary'}
          onPress={flow.startRestore}
        />
      </>
    );

  return (
    <RouteContainer
      header={<NavigationHeader title="Back up and restore" onBack={navigation.goBack} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <Message
        picture={<BoardFan />}
        title="Keep a spare copy"
        message="Your menus live on this phone. A backup is one file you can keep anywhere."
      />
      <BackupSummary />
      {state.status === 'confirming' && (
        <RestoreDialog
          backup={state.backup}
          onConfirm={() => flow.confirmRestore(state.backup)}
          onCancel={() => flow.discardBackup(state.backup)}
        />
      )}
      {state.status === 'notice' && (
        <Dialog
          picture={<IconCircle icon={TriangleAlert} />}
          {...state.notice}
          cancelLabel="Close"
          onClose={flow.dismissNotice}
        />
      )}
    </RouteContainer>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.margin } });
