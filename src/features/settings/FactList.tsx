import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';

export interface Fact {
  icon: LucideIcon;
  title: string;
  detail: string;
}

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {facts.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.fact}>
          <View style={styles.circle}>
            <Icon icon={icon} />
          </View>
          <View style={styles.text}>
            <Text variant="title3">{title}</Text>
            <Text variant="callout" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: SPACING.large },
  fact: { flexDirection: 'row', gap: SPACING.padding },
  circle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  text: { flex: 1 },
}));
