import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from './colors';
import { Icon } from './Icon';
import { useColors } from './theme';
import { RADIUS, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const DISABLED_OPACITY = 0.35;

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'onPressOut' | 'haptic'> {
  icon: LucideIcon;
  accessibilityLabel: string;
  background?: 'transparent' | 'fill' | 'previewFill';
  color?: ColorToken;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  background = 'transparent',
  color,
  isIconFilled,
  isDisabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      feedback={background === 'transparent' ? 'dim' : 'scale'}
      {...touchableProps}
      style={[styles.button, { backgroundColor: colors[background] }, isDisabled && styles.disabled, style]}
    >
      <Icon icon={icon} color={color} isFilled={isIconFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
