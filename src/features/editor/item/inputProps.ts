import type { TextInputProps } from 'react-native';

/** The return key moves the focus itself. Blurring on submit would close the keyboard between fields. */
export const TEXT_INPUT_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  // The older name of the same setting, and the only one that react-native-web reads.
  blurOnSubmit: false,
  autoComplete: 'off',
} as const satisfies TextInputProps;

export const PRICE_INPUT_PROPS = {
  ...TEXT_INPUT_PROPS,
  placeholder: 'Price',
  inputMode: 'decimal',
  autoCorrect: false,
  selectTextOnFocus: true,
} as const satisfies TextInputProps;
