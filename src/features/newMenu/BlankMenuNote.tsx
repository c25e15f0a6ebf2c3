import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../ui/IconCircle';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';

export function BlankMenuNote(): ReactElement {
  const { isShort } = useLayout();
  return (
    <View style={styles.note}>
      {!isShort && <IconCircle icon={PenLine} />}
      <Text variant="title3" align="center" style={styles.title}>
        Start from scratch
      </Text>
      <Text variant="callout" color="textSecondary" align="center">
        One empty page, ready for your first item.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingVertical: SPACING.group,
  },
  title: { marginTop: SPACING.control },
});
