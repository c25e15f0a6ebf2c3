import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../../test/pressControl';
import { renderPrimitive } from '../../test/renderPrimitive';
import { RenameSheet } from './RenameSheet';

function renderSheet() {
  const handlers = { onSave: jest.fn(), onClose: jest.fn() };
  const getNameError = name => (name === 'Brunch' ? 'That name is taken.' : null);
  renderPrimitive(
    <RenameSheet title="Rename" initialName="Dinner" getNameError={getNameError} {...handlers} />,
  );
  return handlers;
}

const typeName = name => fireEvent.changeText(screen.getByLabelText('Name'), name);

test('an error clears on the next valid keystroke', () => {
  renderSheet();
  typeName('Brunch');
  expect(screen.getByRole('alert')).toHaveTextContent('That name is taken.');

  typeName('Brunch 2');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a saved name is announced', async () => {
  renderSheet();
  typeName('Supper');

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved as Supper.');
});

test('closing with a typed name asks first', async () => {
  const { onClose } = renderSheet();
  typeName('Supper');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard this name?' })).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('discarding closes the sheet without saving', async () => {
  const { onSave, onClose } = renderSheet();
  typeName('Supper');

  await pressButton('Close');
  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onSave).not.toHaveBeenCalled();
});
