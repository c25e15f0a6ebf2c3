import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { formatAddress } from '../../network/client/playerAddress';
import { Banner } from '../../ui/Banner';
import { NetworkBanner } from '../publish/NetworkBanner';
import type { FailedJob, ScreenStatus } from '../status/ScreenStatus';
import { describeClockOffset } from './screenText';

interface ScreenNoticesProps {
  screen: ScreenStatus;
  onRetryPublish: (job: FailedJob) => void;
}

/** One banner for each problem of the screen. */
export function ScreenNotices({ screen, onRetryPublish }: ScreenNoticesProps): ReactElement {
  const { name, address, connection, isCompatible, duplicateAddress, clockOffsetMinutes, failedJob } = screen;
  return (
    <>
      <NetworkBanner wifiMessage={`${name} keeps playing. Join its Wi-Fi to check on it or publish.`} />
      {!isCompatible && (
        <Banner
          icon={TriangleAlert}
          title="Update the TV app"
          message="Update Menu Board Player in the TV’s app store to publish to it again."
        />
      )}
      {duplicateAddress && (
        <Banner
          icon={TriangleAlert}
          title={`Two TVs answer as ${name}`}
          message={`Menus go to the one at ${formatAddress(address)}. Reinstall the player on the one at ${formatAddress(duplicateAddress)} to add it as its own screen.`}
        />
      )}
      {clockOffsetMinutes !== null && (
        <Banner
          icon={ClockAlert}
          title="The TV’s clock is wrong"
          message={`It’s ${describeClockOffset(clockOffsetMinutes)}, so it may open and close at the wrong times. Set the date and time in the TV’s settings.`}
        />
      )}
      {failedJob && isCompatible && connection !== 'unknown' && (
        <Banner
          icon={CircleAlert}
          title={
            failedJob.content === 'menu' ? `${failedJob.menuName} wasn’t sent` : 'The new hours weren’t sent'
          }
          message="The last publish didn’t finish. Check that the TV is on."
          action={{ label: 'Try again', onPress: () => onRetryPublish(failedJob) }}
        />
      )}
    </>
  );
}
