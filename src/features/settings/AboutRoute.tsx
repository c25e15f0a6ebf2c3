import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TvMinimal from 'lucide-react-native/icons/tv-minimal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';
import appIcon from '../../../assets/icon/app-icon.png';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { RouteContainer } from '../../ui/RouteContainer';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import type { RouteProps } from '../routes';
import { FactList, type Fact } from './FactList';

/** Tests keep this equal to the version in package.json and in both native projects. */
const APP_VERSION = '1.0.0';
const ICON_SIZE = 112;
const ICON_RADIUS = 26;

const FACTS: Fact[] = [
  { icon: BadgeCheck, title: 'Yours for good', detail: 'Bought once. No subscription, no account.' },
  { icon: Lock, title: 'Private', detail: 'We collect nothing and share nothing.' },
  { icon: Wifi, title: 'No internet needed', detail: 'Menus go straight from phone to TV.' },
];

export function AboutRoute({ navigation }: RouteProps<'About'>): ReactElement {
  return (
    <RouteContainer
      header={<NavigationHeader title="About" onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      <View style={styles.identity}>
        <Image aria-hidden source={appIcon as ImageSourcePropType} style={styles.icon} />
        <Text role="heading" variant="display" align="center">
          Menu Board
        </Text>
        <Text variant="callout" color="textSecondary">
          Version {APP_VERSION}
        </Text>
      </View>
      <FactList facts={FACTS} />
      <ListGroup style={styles.links}>
        <ListRow icon={TvMinimal} title="How to set up a TV" onPress={() => navigation.navigate('TvSetup')} />
        <ListRow icon={ShieldCheck} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ListRow
          icon={FileText}
          title="Open-source licences"
          onPress={() => navigation.navigate('LicenseList')}
        />
      </ListGroup>
    </RouteContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.section, paddingTop: SPACING.section },
  identity: { alignItems: 'center', marginBottom: SPACING.padding },
  icon: { width: ICON_SIZE, height: ICON_SIZE, marginBottom: SPACING.margin, borderRadius: ICON_RADIUS },
  links: { marginTop: 'auto' },
});
