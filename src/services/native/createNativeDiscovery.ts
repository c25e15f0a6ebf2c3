import Zeroconf, { ImplType, type ZeroconfError } from 'react-native-zeroconf';
import type { Discovery, ScanEngine, ScanListener } from '../Discovery';

const IMPLEMENTATIONS: Record<ScanEngine, ImplType> = { system: ImplType.NSD, embedded: ImplType.DNSSD };

const IOS_POLICY_DENIED_CODE = -65570;
const ANDROID_PERMISSION_DENIED_CODE = 7;

function reportError({ code, serviceName }: ZeroconfError, listener: ScanListener): void {
  if (code === IOS_POLICY_DENIED_CODE || code === ANDROID_PERMISSION_DENIED_CODE) {
    listener.onError('permissionDenied');
  } else if (serviceName === undefined) {
    // An error that names a service means that one record did not resolve. The scan continues.
    listener.onError('failed');
  }
}

/** `serviceType` has no underscore or protocol, and `NSBonjourServices` in Info.plist must list it. */
export function createNativeDiscovery(serviceType: string): Discovery {
  const accessChecker = new Zeroconf();
  // An instance that has not scanned collects the records of every other instance.
  accessChecker.removeDeviceListeners();

  return {
    startScan(engine, listener) {
      // Each instance has its own scan id, so a late event of a stopped scan cannot reach the next scan.
      const zeroconf = new Zeroconf();
      zeroconf.on('resolved', ({ name, ipv4, port, txt }) =>
        listener.onResolved({ instanceName: name, ipv4Addresses: ipv4, port, txt: txt ?? {} }),
      );
      zeroconf.on('remove', name => listener.onRemoved(name));
      zeroconf.on('error', error => reportError(error, listener));
      zeroconf.scan({ type: serviceType, implType: IMPLEMENTATIONS[engine] });
      return () => {
        zeroconf.removeDeviceListeners();
        zeroconf.stop();
      };
    },
    checkLocalNetworkAccess: () =>
      accessChecker.checkLocalNetworkAccess({ type: serviceType }).catch(() => 'unknown'),
  };
}
