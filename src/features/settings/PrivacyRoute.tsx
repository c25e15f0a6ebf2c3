import Archive from 'lucide-react-native/icons/archive';
import ImageIcon from 'lucide-react-native/icons/image';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Message } from '../../ui/Message';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { RouteContainer } from '../../ui/RouteContainer';
import { SPACING } from '../../ui/tokens';
import type { RouteProps } from '../routes';
import { FactList, type Fact } from './FactList';

const FACTS: Fact[] = [
  {
    icon: Smartphone,
    title: 'Stored on this phone',
    detail:
      'Your menus, photos and screens are kept here. Your phone’s own backup or transfer may include them.',
  },
  {
    icon: Wifi,
    title: 'Sent only to your TVs',
    detail: 'The app uses your Wi-Fi to find TVs and publish to them. It never contacts the internet.',
  },
  {
    icon: ImageIcon,
    title: 'Only the photos you pick',
    detail: 'The app can’t see the rest. It removes the location from each photo before keeping it.',
  },
  {
    icon: Archive,
    title: 'Backups go where you put them',
    detail: 'A backup has no password, so anyone with the file can open your menus.',
  },
  {
    icon: Users,
    title: 'Keep TVs off the guest Wi-Fi',
    detail: 'Anyone on the same network as a TV can change what it shows. Use a network only staff can join.',
  },
];

export function PrivacyRoute({ navigation }: RouteProps<'Privacy'>): ReactElement {
  return (
    <RouteContainer
      header={<NavigationHeader title="Privacy" onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      <Message title="We collect nothing" message="No account, no adverts, no tracking." />
      <FactList facts={FACTS} />
    </RouteContainer>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.margin, paddingTop: SPACING.padding } });
