import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useColors } from './theme';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from './typography';

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** An undecorated input in the theme's font and colours. */
export function TextInput({
  accessibilityLabel,
  variant = 'body',
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const colors = useColors();
  // A line height shifts the text of a single-line input off centre on iOS.
  const { lineHeight, ...fontStyle } = TYPOGRAPHY[variant];
  return (
    <NativeTextInput
      aria-label={accessibilityLabel}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.textPrimary}
      {...inputProps}
      style={[
        styles.input,
        fontStyle,
        { color: colors.textPrimary },
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The field around the input draws the focus state.
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
