import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './renderApp';

/** Presses the control with this role and accessible name, and waits for the work that it starts. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Performs one of the element's screen reader actions, such as "increment". */
export function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}
