import type { ReactElement } from 'react';
import type { Services } from '../services/Services';
import { DeviceProviders } from './DeviceProviders';
import { RootNavigator } from './RootNavigator';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <DeviceProviders services={services}>
      <RootNavigator />
    </DeviceProviders>
  );
}
