import { fireEvent, screen } from '@testing-library/react-native';
import { renderPrimitive } from '../../test/renderPrimitive';
import { Dialog } from './Dialog';

function renderDialog() {
  const calls = [];
  renderPrimitive(
    <Dialog
      title="Delete Coffee?"
      message="This can’t be undone."
      action={{ label: 'Delete menu', onPress: () => calls.push('action') }}
      cancelLabel="Keep Coffee"
      onClose={() => calls.push('close')}
    />,
  );
  return calls;
}

test('the action runs after the dialog has closed', () => {
  const calls = renderDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Delete menu' }));

  expect(calls).toEqual(['close', 'action']);
});

test('cancelling closes the dialog without the action', () => {
  const calls = renderDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Keep Coffee' }));

  expect(calls).toEqual(['close']);
});
