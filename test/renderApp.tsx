import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { createAppRuntime } from '../src/app/createAppRuntime';
import { DeviceProviders } from '../src/app/DeviceProviders';
import { RootNavigator } from '../src/app/RootNavigator';
import { RuntimeProviders } from '../src/app/RuntimeProviders';
import { flushPromises } from './fakes/fakeClock';
import { createFakeServices } from './fakes/fakeServices';

const TAB_NAMES = ['MenuList', 'ScreenList', 'Settings'];

const startedRuntimes = [];

afterEach(async () => {
  await act(() => Promise.all(startedRuntimes.splice(0).map(runtime => runtime.stopRuntime())));
});

/** Runs pending promise callbacks and the renders that they cause. */
export function flushUpdates() {
  return act(flushPromises);
}

/** Presses Android's Back while a sheet is open. The system sends it to the topmost modal. */
export function pressBackInSheet() {
  return act(async () => screen.UNSAFE_getAllByType('Modal').at(-1).props.onRequestClose());
}

function createNavigationState(name, params) {
  return TAB_NAMES.includes(name)
    ? { routes: [{ name: 'Tabs', state: { routes: [{ name }] } }] }
    : { routes: [{ name: 'Tabs' }, { name, params }] };
}

/**
 * Starts the real runtime on fake services. Arrange data through `library`, then render the navigator with
 * `renderRoute` or one component with `renderElement`.
 */
export async function createTestApp(services = createFakeServices()) {
  const result = await createAppRuntime(services);
  if (result.status !== 'ready') throw new Error(`Expected status "ready", received "${result.status}"`);
  const { runtime } = result;
  startedRuntimes.push(runtime);

  async function renderInProviders(element) {
    render(
      <DeviceProviders services={services}>
        <RuntimeProviders runtime={runtime}>{element}</RuntimeProviders>
      </DeviceProviders>,
    );
    await flushUpdates();
  }

  return {
    ...runtime,
    services,
    renderRoute: (name = 'MenuList', params = undefined) =>
      renderInProviders(<RootNavigator initialState={createNavigationState(name, params)} />),
    renderElement: element => renderInProviders(<NavigationContainer>{element}</NavigationContainer>),
    advanceTime: durationMs => act(() => services.clock.advanceTime(durationMs)),
  };
}
