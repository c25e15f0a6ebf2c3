import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from './colors';
import { Icon, ICON_SIZE } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { CONTROL_HEIGHT, OUTLINE_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  accent: { background: 'accent', content: 'onAccent' },
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'fill', content: 'textPrimary' },
  plain: { background: 'transparent', content: 'textPrimary' },
  destructive: { background: 'danger', content: 'onStatus' },
  plainDestructive: { background: 'transparent', content: 'danger' },
} satisfies Record<string, { background: ColorToken; content: ColorToken }>;

const DISABLED_COLORS = { background: 'transparent', content: 'textSecondary' } as const;

type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the label alone is ambiguous, as in a list. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const hasOutline = isDisabled && VARIANT_COLORS[variant].background !== 'transparent';
  const isSmall = size === 'small';
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background], borderColor: hasOutline ? colors.track : colors.transparent },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && (
        <Icon icon={icon} color={content} size={isSmall ? ICON_SIZE.small : ICON_SIZE.regular} />
      )}
      <Text
        variant={isSmall ? 'label' : 'headline'}
        color={content}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.control,
    paddingHorizontal: SPACING.margin - OUTLINE_WIDTH,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.round,
    borderWidth: OUTLINE_WIDTH,
  },
  small: {
    minHeight: TOUCH_TARGET_SIZE,
    gap: SPACING.small,
    paddingHorizontal: SPACING.padding - OUTLINE_WIDTH,
  },
  label: { flexShrink: 1 },
});
