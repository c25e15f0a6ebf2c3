import { useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';
import { useServices } from '../services/ServicesContext';
import type { TextInputProps } from './TextInput';

/** About the duration of the sheet's opening animation. */
export const ANDROID_FOCUS_DELAY_MS = 300;

/**
 * Returns the props that focus an input, with the keyboard, when its sheet opens. Android opens no keyboard for
 * `autoFocus` in a modal, because the input is attached before the modal's window has the focus.
 */
export function useSheetAutoFocus(): Pick<TextInputProps, 'ref' | 'autoFocus'> {
  const { clock } = useServices();
  const inputRef = useRef<TextInput>(null);
  const isAndroid = Platform.OS === 'android';
  useEffect(() => {
    if (isAndroid) return clock.startTimer(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
  }, [clock, isAndroid]);
  return { ref: inputRef, autoFocus: !isAndroid };
}
