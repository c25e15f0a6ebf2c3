import GorhomBottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { pressBackInSheet } from '../../test/renderApp';
import { renderPrimitive } from '../../test/renderPrimitive';
import { BottomSheet } from './BottomSheet';

const CLOSE_GESTURES = [
  ['the close button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
  ['the scrim', () => fireEvent.press(screen.getByTestId('sheet-scrim', { includeHiddenElements: true }))],
  ['Android’s Back', pressBackInSheet],
  [
    'the screen reader’s escape gesture',
    () => fireEvent(screen.getByText('Currency'), 'accessibilityEscape'),
  ],
];

test.each(CLOSE_GESTURES)('%s closes the sheet', async (_name, performGesture) => {
  const onClose = jest.fn();
  renderPrimitive(<BottomSheet title="Currency" onClose={onClose} />);

  await performGesture();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(CLOSE_GESTURES)('%s only requests the close of a guarded sheet', async (_name, performGesture) => {
  const onClose = jest.fn();
  const onCloseRequest = jest.fn();
  renderPrimitive(<BottomSheet title="Currency" onClose={onClose} onCloseRequest={onCloseRequest} />);

  await performGesture();

  expect(onCloseRequest).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test('a nested sheet is hidden while the sheet under it is still closing', () => {
  jest.spyOn(GorhomBottomSheet.prototype, 'forceClose').mockImplementationOnce(() => {});
  const sheetRef = createRef();
  renderPrimitive(
    <BottomSheet ref={sheetRef} title="Add by address" onClose={() => {}}>
      <BottomSheet title="Discard this address?" onClose={() => {}} />
    </BottomSheet>,
  );

  act(() => sheetRef.current.close());

  expect(screen.getByText('Add by address')).toBeOnTheScreen();
  expect(screen.queryByText('Discard this address?')).toBeNull();
});
