import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { ScanIndicator } from '../../ui/ScanIndicator';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

interface ScreenListHeaderProps {
  isScanning: boolean;
  onAddByAddress: () => void;
}

export function ScreenListHeader({ isScanning, onAddByAddress }: ScreenListHeaderProps): ReactElement {
  return (
    <TabHeader title="Screens">
      {isScanning && (
        <View style={styles.scanning}>
          <ScanIndicator />
          <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.label}>
            Scanning…
          </Text>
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
