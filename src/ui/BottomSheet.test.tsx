import { fireEvent, screen } from '@testing-library/react-native';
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
