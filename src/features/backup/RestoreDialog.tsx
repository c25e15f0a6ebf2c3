import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useRef, type ReactElement } from 'react';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { IconCircle } from '../../ui/IconCircle';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { formatDate } from '../../ui/timeText';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { useSheet } from '../../ui/useSheet';
import type { BackupContents } from './readBackupContents';
import { formatContents } from './summaryText';

interface RestoreDialogProps {
  backup: BackupContents;
  /** One of these two is called, after the dialog has closed. */
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestoreDialog({
  backup: { createdAt, data },
  onConfirm,
  onCancel,
}: RestoreDialogProps): ReactElement {
  const { sheetRef, closeSheet } = useSheet();
  const isConfirmedRef = useRef(false);
  const title = `Restore ${formatDate(createdAt, useCurrentTime())} backup?`;
  const currentContents = useLibraryQuery(queries =>
    formatContents(queries.listMenus().length, queries.listScreens().length),
  );

  function confirmRestore(): void {
    isConfirmedRef.current = true;
    closeSheet();
  }

  const footer = (
    <>
      <Button variant="destructive" label="Replace and restore" onPress={confirmRestore} />
      <Button variant="plain" label="Cancel" onPress={closeSheet} />
    </>
  );
  return (
    <BottomSheet
      ref={sheetRef}
      title={title}
      hasHeader={false}
      footer={footer}
      onClose={() => (isConfirmedRef.current ? onConfirm() : onCancel())}
    >
      <Message
        picture={<IconCircle icon={ArchiveRestore} />}
        title={title}
        message="It replaces what’s on this phone. TVs don’t change until you publish."
      />
      <ListGroup>
        <ListRow title="On this phone" value={currentContents} />
        <ListRow title="In the backup" value={formatContents(data.menus.length, data.screens.length)} />
      </ListGroup>
    </BottomSheet>
  );
}
