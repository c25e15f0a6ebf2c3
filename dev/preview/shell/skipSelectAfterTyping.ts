/**
 * react-native-web applies `selectTextOnFocus` in a timer, where a phone applies it at once. On a busy page the
 * first keystrokes arrive before the timer, which would select them, and the next keystroke would replace them.
 */
export function skipSelectAfterTyping(): void {
  const { select } = HTMLInputElement.prototype;
  let editedInput: EventTarget | null = null;

  document.addEventListener('focusin', () => (editedInput = null), { capture: true });
  document.addEventListener('input', event => (editedInput = event.target), { capture: true });
  HTMLInputElement.prototype.select = function (this: HTMLInputElement) {
    if (this !== editedInput) select.call(this);
  };
}
