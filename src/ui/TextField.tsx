import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { FieldError } from './FieldError';
import { FieldOutline } from './FieldOutline';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { createThemedStyles } from './theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from './tokens';
import { FONT_FAMILY } from './typography';
import { useFieldFocus } from './useFieldFocus';
import { useLayout } from './useLayout';

const HORIZONTAL_PADDING = 14;
const LABEL_HEIGHT = 16;

interface TextFieldProps extends Omit<TextInputProps, 'accessibilityLabel' | 'style'> {
  label: string;
  /** Marks the field invalid and shows the message below it. */
  error?: string | null;
  /** Marks the field invalid when the caller shows the message elsewhere. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { isFocused, focusHandlers } = useFieldFocus(inputProps);
  // The input fills the box, under the label, so that the whole box is its touch target.
  const paddingTop = SPACING.control + LABEL_HEIGHT * fontScale;
  return (
    <View style={style}>
      <View style={styles.box}>
        <Text aria-hidden variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <TextInput
          {...inputProps}
          {...focusHandlers}
          accessibilityLabel={label}
          style={[styles.input, { paddingTop }]}
        />
        <FieldOutline isFocused={isFocused} isInvalid={isInvalid} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { borderRadius: RADIUS.field, backgroundColor: colors.surface },
  label: {
    position: 'absolute',
    top: SPACING.control,
    left: HORIZONTAL_PADDING,
    right: HORIZONTAL_PADDING,
    pointerEvents: 'none',
  },
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingBottom: SPACING.small,
    fontFamily: FONT_FAMILY.medium,
  },
}));
