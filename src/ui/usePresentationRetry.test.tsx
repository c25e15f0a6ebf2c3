import { act } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { renderPrimitive } from '../../test/renderPrimitive';
import { BottomSheet } from './BottomSheet';
import { PRESENTATION_TIMEOUT_MS } from './usePresentationRetry';

const modalModule = require('react-native/Libraries/Modal/Modal');

function MountObserver({ onMount }) {
  useEffect(() => void onMount(), [onMount]);
  return null;
}

/** Resolves to the number of times that a sheet's content has mounted after `timeoutCount` timeouts. */
async function countMounts(timeoutCount) {
  const onMount = jest.fn();
  const { clock } = renderPrimitive(
    <BottomSheet title="Currency" onClose={() => {}}>
      <MountObserver onMount={onMount} />
    </BottomSheet>,
  );
  for (let index = 0; index < timeoutCount; index += 1) {
    await act(() => clock.advanceTime(PRESENTATION_TIMEOUT_MS));
  }
  return onMount.mock.calls.length;
}

describe('while the system refuses the modal', () => {
  let modalSpy;
  beforeEach(() => {
    modalSpy = jest.spyOn(modalModule, 'default').mockImplementation(({ children }) => children);
  });
  afterEach(() => modalSpy.mockRestore());

  test('only iOS remounts a sheet after each timeout', async () => {
    expect(await countMounts(2)).toBe(Platform.OS === 'ios' ? 3 : 1);
  });
});

test('a sheet that is shown is not remounted', async () => {
  expect(await countMounts(2)).toBe(1);
});
