/**
 * react-native-web applies `selectTextOnFocus` in a timer, where a phone applies it at once. On a busy page the
 * first keystrokes arrive before the timer, which would select them, and the next keystroke would replace them.
 */
export function skipSelectAfterTyping(): void {
  const { select } = HTMLInputElement.prototype;
  let selectState: 'pending' | 'overtaken' | 'done' = 'done';

  function handleInput(): void {
    if (selectState === 'pending') selectState = 'overtaken';
  }

  document.addEventListener('focusin', () => (selectState = 'pending'), { capture: true });
  document.addEventListener('input', handleInput, { capture: true });
  // Only the first call after a focus can be the timer's.
  HTMLInputElement.prototype.select = function (this: HTMLInputElement) {
    if (selectState !== 'overtaken') select.call(this);
    selectState = 'done';
  };
}
