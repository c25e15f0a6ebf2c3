import { render } from '@testing-library/react-native';
import { DeviceProviders } from '../src/app/DeviceProviders';
import { createFakeServices } from './fakes/fakeServices';

/** Renders a component that needs the device services but not the library. Returns the services. */
export function renderPrimitive(element, services = createFakeServices()) {
  render(<DeviceProviders services={services}>{element}</DeviceProviders>);
  return services;
}
