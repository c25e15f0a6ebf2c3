import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';

interface SettingRowProps {
  label: string;
  /** The control, which carries the accessibility label. */
  children: ReactNode;
}

export function SettingRow({ label, children }: SettingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text aria-hidden weight="medium" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.group },
  label: { flex: 1 },
});
