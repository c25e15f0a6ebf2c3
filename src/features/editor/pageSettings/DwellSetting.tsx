import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_DWELL_SECONDS, MIN_DWELL_SECONDS } from '../../../domain/page';
import { FieldError } from '../../../ui/FieldError';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useEditorState } from '../EditorSessionContext';
import { useUndoGroup } from '../fields/useUndoGroup';
import { listPageSlides } from '../preview/previewSlides';
import { SettingRow } from './SettingRow';
import type { UpdatePage } from './UpdatePage';

const DWELL_STEP_SECONDS = 5;
const RANGE_MESSAGE = `Show each page for ${MIN_DWELL_SECONDS} to ${MAX_DWELL_SECONDS} seconds.`;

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
        <Stepper
          accessibilityLabel="Show for"
          value={dwellSeconds}
          min={MIN_DWELL_SECONDS}
          max={MAX_DWELL_SECONDS}
          step={DWELL_STEP_SECONDS}
          unit="sec"
          onChange={seconds => updatePage({ dwellSeconds: seconds }, { undoGroup })}
          onChangeEnd={endGroup}
          onValidityChange={setIsValid}
        />
      </SettingRow>
      <FieldError message={isValid ? null : `${RANGE_MESSAGE} It’s back to ${dwellSeconds}.`} />
      {slideCount > 1 && (
        <Text variant="footnote" color="textSecondary" style={styles.note}>
          This page runs to {slideCount} slides. Each shows for {dwellSeconds} seconds.
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ note: { marginTop: SPACING.control } });
