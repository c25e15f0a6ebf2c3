import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function SuccessLine({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="status" style={styles.line}>
      <Icon icon={CircleCheck} color="success" />
      <Text variant="headline" color="success" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.control,
    paddingVertical: SPACING.control,
  },
  text: { flexShrink: 1 },
});
