import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { RouteContainer } from '../../ui/RouteContainer';
import { SectionLabel } from '../../ui/SectionLabel';
import { SPACING } from '../../ui/tokens';
import type { RouteProps } from '../routes';
import licenses from './licenses.json';

const SECTIONS = [
  { title: 'Fonts', kind: 'font' },
  { title: 'Software', kind: 'library' },
];

export function LicenseListRoute({ navigation }: RouteProps<'LicenseList'>): ReactElement {
  return (
    <RouteContainer
      header={<NavigationHeader title="Open-source licences" onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      {SECTIONS.map(({ title, kind }) => (
        <View key={kind} style={styles.section}>
          <SectionLabel>{title}</SectionLabel>
          <ListGroup>
            {licenses.entries
              .filter(entry => entry.kind === kind)
              .map(({ name, spdxId }) => (
                <ListRow
                  key={name}
                  title={name}
                  subtitle={spdxId}
                  onPress={() => navigation.navigate('License', { name })}
                />
              ))}
          </ListGroup>
        </View>
      ))}
    </RouteContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.section, paddingTop: SPACING.padding },
  section: { gap: SPACING.control },
});
