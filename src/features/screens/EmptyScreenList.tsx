import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { ScanIndicator } from '../../ui/ScanIndicator';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SHADOW, SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { SampleTv } from './SampleTv';
import { TvSetupSteps } from './TvSetupSteps';

const STATUS_ROW_HEIGHT = 72;
const SCAN_INDICATOR_SIZE = 36;

interface EmptyScreenListProps {
  isScanning: boolean;
  hasBanner: boolean;
  onScan: () => void;
  onAddByAddress: () => void;
}

export function EmptyScreenList({
  isScanning,
  hasBanner,
  onScan,
  onAddByAddress,
}: EmptyScreenListProps): ReactElement {
  const styles = useStyles();
  const { contentWidth, isLargeText, isNarrow, isShort } = useLayout();
  const hasPicture = !isShort && !isLargeText && !hasBanner;
  return (
    <View style={styles.content}>
      {hasPicture && <SampleTv width={contentWidth - SPACING.margin} />}
      <Text role="heading" variant="title1">
        Let’s find your TV
      </Text>
      <TvSetupSteps />
      <View style={[styles.statusRow, isLargeText && styles.statusColumn]}>
        {isScanning ? (
          <View style={styles.status}>
            <ScanIndicator size={isNarrow ? undefined : SCAN_INDICATOR_SIZE} />
            <Text variant="headline">Scanning…</Text>
          </View>
        ) : (
          <Button size="small" label="Scan again" onPress={onScan} />
        )}
        <Button size="small" variant="secondary" label="Add by address" onPress={onAddByAddress} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1, gap: SPACING.margin, paddingTop: SPACING.control },
  statusRow: {
    minHeight: STATUS_ROW_HEIGHT,
    marginTop: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.control,
    padding: SPACING.group,
    borderRadius: RADIUS.group,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.group,
  },
  statusColumn: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.control },
}));
