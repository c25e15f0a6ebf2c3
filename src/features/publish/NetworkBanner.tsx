import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { useNetworkStatus } from '../status/useNetworkStatus';

/** Explains why TVs are out of reach, with a link to the setting that fixes it. Renders nothing otherwise. */
export function NetworkBanner({ wifiMessage }: { wifiMessage: string }): ReactElement | null {
  const { systemSettings } = useServices();
  const { isAvailable, isAccessDenied } = useNetworkStatus();

  if (!isAvailable) {
    return (
      <Banner
        icon={WifiOff}
        title="Connect to the venue Wi-Fi"
        message={wifiMessage}
        action={{ label: 'Open Wi-Fi settings', onPress: systemSettings.openWifiSettings }}
      />
    );
  }
  if (!isAccessDenied) return null;
  return (
    <Banner
      icon={ShieldAlert}
      title="Let Menu Board find your TVs"
      message="Allow Local Network in your phone’s settings."
      action={{ label: 'Open phone settings', onPress: systemSettings.openAppSettings }}
    />
  );
}
