import { useEffect, useState } from 'react';
import type { DeviceLocale } from '../services/Localization';
import { useServices } from '../services/ServicesContext';

/** Returns the device's locale settings, read again on each return to the foreground. */
export function useDeviceLocale(): DeviceLocale {
  const { localization, appLifecycle } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(() => localization.getDeviceLocale());
  useEffect(
    () =>
      appLifecycle.subscribe(isInForeground => {
        if (isInForeground) setDeviceLocale(localization.getDeviceLocale());
      }),
    [appLifecycle, localization],
  );
  return deviceLocale;
}
