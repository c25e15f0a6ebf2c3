import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from './colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './tokens';
import { useLayout } from './useLayout';

const NOTE_ICON_SIZE = 16;

/** The height of one line at the default text size. */
export const NOTE_LINE_HEIGHT = 18;

interface IconNoteProps {
  icon: LucideIcon;
  color?: ColorToken;
  children: string;
}

/** A footnote under a field, with an icon beside its first line. */
export function IconNote({ icon, color, children }: IconNoteProps): ReactElement {
  const { fontScale } = useLayout();
  return (
    <View style={styles.note}>
      <View style={[styles.icon, { height: NOTE_LINE_HEIGHT * fontScale }]}>
        <Icon icon={icon} size={NOTE_ICON_SIZE} color={color} />
      </View>
      <Text variant="footnote" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.small, marginTop: SPACING.control },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
