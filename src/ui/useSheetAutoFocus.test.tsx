import { act, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { renderPrimitive } from '../../test/renderPrimitive';
import { ANDROID_FOCUS_DELAY_MS, useSheetAutoFocus } from './useSheetAutoFocus';

function NameInput() {
  return <TextInput aria-label="Name" {...useSheetAutoFocus()} />;
}

test('only iOS focuses the input on mount', () => {
  renderPrimitive(<NameInput />);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', Platform.OS === 'ios');
});

test('only Android focuses the input after the delay', async () => {
  const focusInput = jest.spyOn(TextInput.prototype, 'focus');
  const { clock } = renderPrimitive(<NameInput />);

  await act(() => clock.advanceTime(ANDROID_FOCUS_DELAY_MS));

  expect(focusInput).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
