import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { useSaveStatus } from '../../store/useSaveStatus';
import { Icon, ICON_SIZE } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { PreviewHeader } from '../../ui/PreviewHeader';
import { announceMessage } from '../../ui/useAnnouncement';
import { useEditorSession } from './EditorSessionContext';

const SAVE_STATUSES = {
  saved: { text: 'Saved', icon: Check },
  saving: { text: 'Saving…', icon: Ellipsis },
  failed: { text: 'Not saved yet', icon: CircleAlert },
};

export const EditorHeader = memo(function EditorHeader(): ReactElement {
  const navigation = useNavigation();
  const { menuId, restoreStep } = useEditorSession();
  const status = SAVE_STATUSES[useSaveStatus()];
  const { name, hasUndoStep, hasRedoStep } = useLibraryQuery(queries => ({
    name: queries.getMenu(menuId)?.name ?? '',
    hasUndoStep: queries.hasUndoStep(menuId),
    hasRedoStep: queries.hasRedoStep(menuId),
  }));

  function applyStep(direction: 'undo' | 'redo'): void {
    // A focused field shows its typed text, and would hide the restored value.
    Keyboard.dismiss();
    restoreStep(direction);
    announceMessage(direction === 'undo' ? 'Undone' : 'Redone');
  }

  return (
    <PreviewHeader
      title={name}
      status={status.text}
      statusIcon={<Icon icon={status.icon} size={ICON_SIZE.tiny} color="onPreviewSecondary" />}
      onBack={() => navigation.goBack()}
    >
      <IconButton
        icon={Undo}
        accessibilityLabel="Undo"
        color="onPreview"
        isDisabled={!hasUndoStep}
        onPress={() => applyStep('undo')}
      />
      <IconButton
        icon={Redo}
        accessibilityLabel="Redo"
        color="onPreview"
        isDisabled={!hasRedoStep}
        onPress={() => applyStep('redo')}
      />
    </PreviewHeader>
  );
});
