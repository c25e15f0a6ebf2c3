import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { RouteContainer } from '../../ui/RouteContainer';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import type { RouteProps } from '../routes';
import { SampleTv } from '../screens/SampleTv';
import { TvSetupSteps } from '../screens/TvSetupSteps';

const MAX_TV_WIDTH = 400;

export function TvSetupRoute({ navigation }: RouteProps<'TvSetup'>): ReactElement {
  const { contentWidth } = useLayout();
  const openScreens = (): void => navigation.navigate('Tabs', { screen: 'ScreenList' }, { pop: true });
  return (
    <RouteContainer
      header={<NavigationHeader title="How to set up a TV" onBack={navigation.goBack} />}
      footer={<Button label="Find my TV" onPress={openScreens} />}
      contentStyle={styles.content}
    >
      <SampleTv width={Math.min(contentWidth - SPACING.margin, MAX_TV_WIDTH)} />
      <TvSetupSteps />
      <View style={styles.help}>
        <Text role="heading" variant="title3">
          If it doesn’t show up
        </Text>
        <Text variant="callout" color="textSecondary">
          Guest Wi-Fi often hides devices from each other, so use your main network. You can also add the TV
          in Screens, by the address it shows.
        </Text>
      </View>
    </RouteContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.section, paddingTop: SPACING.padding },
  help: { gap: SPACING.tiny },
});
