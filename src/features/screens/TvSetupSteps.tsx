import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

const NUMBER_SIZE = 36;

const STEPS = [
  {
    title: 'Install the free player',
    detail: 'Search for “Menu Board Player” on your Android TV, Google TV or Fire TV.',
  },
  { title: 'Open it on the TV', detail: 'Wait until it says “Ready for a menu”.' },
  { title: 'Use the same Wi-Fi', detail: 'The TV shows up in Screens in a few seconds.' },
];

export function TvSetupSteps(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      {STEPS.map(({ title, detail }, index) => (
        <View key={title} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="title3" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <View style={styles.text}>
            <Text variant="headline">{title}</Text>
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
  steps: { gap: SPACING.margin },
  step: { flexDirection: 'row', gap: SPACING.group },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.tiny,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  text: { flex: 1 },
}));
