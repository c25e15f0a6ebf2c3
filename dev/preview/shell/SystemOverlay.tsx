import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { device } from '../device';
import { StatusBar } from './StatusBar';

const KEY_ROWS = [[...'qwertyuiop'], [...'asdfghjkl'], ['⇧', ...'zxcvbnm', '⌫'], ['123', 'space', 'return']];

/** Focus is briefly on no element while it moves between two fields. */
const FOCUS_SETTLE_DELAY_MS = 150;

function useIsTextFieldFocused(): boolean {
  const [isFocused, setIsFocused] = useState(false);
  useEffect(() => {
    const readFocus = (): void => setIsFocused(document.activeElement?.matches(':read-write') ?? false);
    // Polling also notices a focused field that is removed, for which a browser sends no event.
    const timer = setInterval(readFocus, FOCUS_SETTLE_DELAY_MS);
    return () => clearInterval(timer);
  }, []);
  return isFocused;
}

/** The status bar, home indicator and keyboard. The keyboard shortens the app, as `adjustResize` does. */
export function SystemOverlay(): ReactElement {
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const keyboardHeight = useIsTextFieldFocused() ? state.keyboardHeight : 0;
  const { top, bottom } = state.safeAreaInsets;

  return (
    <>
      <style>{`:root { --inset-top: ${top}px; --inset-bottom: ${bottom}px; --keyboard-height: ${keyboardHeight}px }`}</style>
      {top > 0 && <StatusBar state={state} />}
      {keyboardHeight > 0 && (
        <div className="keyboard" onMouseDown={event => event.preventDefault()}>
          {KEY_ROWS.map(keys => (
            <div key={keys[0]}>
              {keys.map(key => (
                <kbd key={key} data-key={key} />
              ))}
            </div>
          ))}
        </div>
      )}
      {bottom > 0 && <div className="home-indicator" />}
    </>
  );
}
