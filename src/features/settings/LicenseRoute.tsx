import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { RouteContainer } from '../../ui/RouteContainer';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import type { RouteProps } from '../routes';
import licenses from './licenses.json';

export function LicenseRoute({ navigation, route }: RouteProps<'License'>): ReactElement {
  const { name } = route.params;
  const paragraphIndexes = licenses.entries.find(entry => entry.name === name)?.paragraphIndexes ?? [];
  return (
    <RouteContainer
      header={<NavigationHeader title={name} onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      {paragraphIndexes.map((paragraphIndex, index) => (
        <Text key={index} variant="callout" selectable>
          {licenses.paragraphs[paragraphIndex]}
        </Text>
      ))}
    </RouteContainer>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.padding } });
