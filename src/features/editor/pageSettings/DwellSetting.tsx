import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DwellStepper, getDwellErrorMessage } from '../../../ui/DwellStepper';
import { FieldError } from '../../../ui/FieldError';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useEditorState } from '../EditorSessionContext';
import type { FieldEditor } from '../fields/createFieldEditor';
import { useUndoGroup } from '../fields/useUndoGroup';
import { listPageSlides } from '../preview/previewSlides';
import { SettingRow } from './SettingRow';
import type { UpdatePage } from './UpdatePage';

interface DwellSettingProps {
  dwellSeconds: number;
  updatePage: UpdatePage;
  fieldEditor: FieldEditor;
}

export const DwellSetting = memo(function DwellSetting({
  dwellSeconds,
  updatePage,
  fieldEditor,
}: DwellSettingProps): ReactElement {
  const slideCount = useEditorState(state => listPageSlides(state).length);
  const { undoGroup, endGroup } = useUndoGroup();
  const [isValid, setIsValid] = useState(true);

  /** The panel can close with no blur, and then the snackbar shows the form's message. */
  function setRestoredMessage(fallbackSeconds: number | null): void {
    fieldEditor.setMessage(
      fallbackSeconds === null
        ? null
        : { fieldKey: 'dwell', kind: 'restored', text: getDwellErrorMessage(fallbackSeconds) },
    );
  }

  return (
    <View>
      <SettingRow label="Show for">
        <DwellStepper
          accessibilityLabel="Show for"
          dwellSeconds={dwellSeconds}
          onChange={seconds => updatePage({ dwellSeconds: seconds }, { undoGroup })}
          onChangeEnd={endGroup}
          onValidityChange={setIsValid}
          onFallbackChange={setRestoredMessage}
        />
      </SettingRow>
      <FieldError message={isValid ? null : getDwellErrorMessage(dwellSeconds)} />
      {slideCount > 1 && (
        <Text variant="footnote" color="textSecondary" style={styles.note}>
          This page runs to {slideCount} slides. Each shows for {dwellSeconds} seconds.
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ note: { marginTop: SPACING.control } });
