import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClosedMode } from '../../domain/screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { SPACING } from '../../ui/tokens';
import { TvFrame } from '../../ui/TvFrame';
import { useLayout } from '../../ui/useLayout';
import { ClosedModeOption } from './ClosedModeOption';
import { ClosedSlidePreview } from './ClosedSlidePreview';

const LABEL = 'While closed, show';
const PICTURE_WIDTH = 92;
const MIN_TWO_COLUMN_WIDTH = 345;

interface ClosedModeFieldProps {
  closedMode: ClosedMode;
  /** The menu whose style the closed slide takes. */
  menuId: string | undefined;
  onChange: (closedMode: ClosedMode) => void;
}

export function ClosedModeField({ closedMode, menuId, onChange }: ClosedModeFieldProps): ReactElement {
  const { contentWidth, isLargeText } = useLayout();
  const isStacked = isLargeText || contentWidth < MIN_TWO_COLUMN_WIDTH;
  const cellStyle = !isStacked && styles.cell;
  return (
    <View style={styles.field}>
      <SectionLabel>{LABEL}</SectionLabel>
      <View role="radiogroup" aria-label={LABEL} style={[styles.options, !isStacked && styles.row]}>
        <View style={cellStyle}>
          <ClosedModeOption
            label="Closed slide"
            isSelected={closedMode === 'slide'}
            onPress={() => onChange('slide')}
          >
            <ClosedSlidePreview menuId={menuId} width={PICTURE_WIDTH} />
          </ClosedModeOption>
        </View>
        <View style={cellStyle}>
          <ClosedModeOption
            label="Blank screen"
            isSelected={closedMode === 'blank'}
            onPress={() => onChange('blank')}
          >
            <TvFrame width={PICTURE_WIDTH} />
          </ClosedModeOption>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.group, marginTop: SPACING.tiny },
  options: { gap: SPACING.control },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
