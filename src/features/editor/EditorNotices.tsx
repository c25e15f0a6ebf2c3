import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from '../../ui/Snackbar';
import { SPACING } from '../../ui/tokens';
import { PhotoImportStatus } from '../photos/PhotoImportStatus';
import { useEditorSession, useEditorState } from './EditorSessionContext';

/** The snackbar and the photo progress, floating `bottomOffset` above the panel's lower edge. */
export function EditorNotices({ bottomOffset }: { bottomOffset: number }): ReactElement {
  const session = useEditorSession();
  const notice = useEditorState(state => state.notice);
  return (
    <View style={[styles.notices, { bottom: bottomOffset }]}>
      <PhotoImportStatus importer={session.photoImporter} />
      {notice && (
        <Snackbar
          key={notice.id}
          message={notice.message}
          action={
            notice.isUndoable ? { label: 'Undo', onPress: () => session.restoreStep('undo') } : undefined
          }
          onDismiss={() => session.updateState({ notice: null })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    left: SPACING.group,
    right: SPACING.group,
    gap: SPACING.control,
    pointerEvents: 'box-none',
  },
});
