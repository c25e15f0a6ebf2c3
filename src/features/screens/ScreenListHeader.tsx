import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { ScanIndicator } from '../../ui/ScanIndicator';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';

interface ScreenListHeaderProps {
  isScanning: boolean;
  onAddByAddress: () => void;
}

export function ScreenListHeader({ isScanning, onAddByAddress }: ScreenListHeaderProps): ReactElement {
  const hasLabel = !useHasNarrowRows();
  return (
    <TabHeader title="Screens">
      {isScanning && (
        <View accessible role="status" aria-label="Scanning" style={styles.scanning}>
          <ScanIndicator />
          {hasLabel && (
            <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.label}>
              Scanning…
            </Text>
          )}
        </View>
      )}
      <IconButton
        icon={Plus}
        accessibilityLabel="Add by address"
        background="fill"
        onPress={onAddByAddress}
      />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  scanning: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  label: { flexShrink: 1 },
});
