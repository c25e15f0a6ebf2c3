import type { ReactElement } from 'react';
import type { Services } from '../services/Services';
import { DeviceProviders } from './DeviceProviders';
import { Startup } from './Startup';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <DeviceProviders services={services}>
      <Startup />
    </DeviceProviders>
  );
}
