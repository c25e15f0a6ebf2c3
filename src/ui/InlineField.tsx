import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { countCodePoints } from '../domain/text';
import { FieldError } from './FieldError';
import { FieldOutline } from './FieldOutline';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { SPACING } from './tokens';
import { useFieldFocus } from './useFieldFocus';

const FIELD_HEIGHT = 48;

interface InlineFieldProps extends Omit<TextInputProps, 'style'> {
  /** Marks the field invalid and shows the message below it. */
  error?: string | null;
  /** Marks the field invalid when the caller shows the message elsewhere. */
  isInvalid?: boolean;
  /** Shows "23/160" while focused. It does not limit the input. */
  countLimit?: number;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

export function InlineField({
  error,
  isInvalid = Boolean(error),
  countLimit,
  trailing,
  style,
  inputStyle,
  ...inputProps
}: InlineFieldProps): ReactElement {
  const { isFocused, focusHandlers } = useFieldFocus(inputProps);
  return (
    <View style={style}>
      <View style={styles.row}>
        <TextInput {...inputProps} {...focusHandlers} style={[styles.input, inputStyle]} />
        {isFocused && countLimit !== undefined && (
          <Text variant="caption" color={isInvalid ? 'danger' : 'textSecondary'} isTabular>
            {countCodePoints(inputProps.value ?? '')}/{countLimit}
          </Text>
        )}
        {trailing}
        <FieldOutline shape="underline" isFocused={isFocused} isInvalid={isInvalid} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.control },
  input: { flex: 1, minHeight: FIELD_HEIGHT },
});
