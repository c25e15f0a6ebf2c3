import { AppState } from 'react-native';
import { nativeAppLifecycle } from './nativeAppLifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) } }));

test.each([
  ['active', true],
  ['unknown', true],
  ['inactive', false],
  ['background', false],
])('in the state %s, isInForeground is %s', (state, isInForeground) => {
  AppState.currentState = state;

  expect(nativeAppLifecycle.isInForeground()).toBe(isInForeground);
});

test('a subscriber is told when the app switcher opens', () => {
  const listener = jest.fn();
  nativeAppLifecycle.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1]('inactive');

  expect(listener).toHaveBeenCalledWith(false);
});

test('unsubscribing removes the native listener', () => {
  nativeAppLifecycle.subscribe(jest.fn())();

  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
