import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactRow } from '../../ui/FactRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const STEPS = [
  {
    title: 'Install the free player',
    detail: 'Search for “Menu Board Player” on your Android TV, Google TV or Fire TV.',
  },
  { title: 'Open it on the TV', detail: 'Wait until it says “Ready for a menu”.' },
  { title: 'Use the same Wi-Fi', detail: 'The TV shows up in Screens in a few seconds.' },
];

export function TvSetupSteps(): ReactElement {
  return (
    <View style={styles.steps}>
      {STEPS.map(({ title, detail }, index) => (
        <FactRow
          key={title}
          marker={
            <Text variant="title3" allowFontScaling={false}>
              {index + 1}
            </Text>
          }
          title={title}
          detail={detail}
          isCompact
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ steps: { gap: SPACING.margin } });
