import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DwellStepper, getDwellErrorMessage } from '../../../ui/DwellStepper';
import { FieldError } from '../../../ui/FieldError';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useEditorState } from '../EditorSessionContext';
import { useUndoGroup } from '../fields/useUndoGroup';
import { listPageSlides } from '../preview/previewSlides';
import { SettingRow } from './SettingRow';
import type { UpdatePage } from './UpdatePage';

interface DwellSettingProps {
  dwellSeconds: number;
  updatePage: UpdatePage;
}

export const DwellSetting = memo(function DwellSetting({
  dwellSeconds,
  updatePage,
}: DwellSettingProps): ReactElement {
  const slideCount = useEditorState(state => listPageSlides(state).length);
  const { undoGroup, endGroup } = useUndoGroup();
  const [isValid, setIsValid] = useState(true);
  return (
    <View>
      <SettingRow label="Show for">
        <DwellStepper
          accessibilityLabel="Show for"
          dwellSeconds={dwellSeconds}
          onChange={seconds => updatePage({ dwellSeconds: seconds }, { undoGroup })}
          onChangeEnd={endGroup}
          onValidityChange={setIsValid}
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
