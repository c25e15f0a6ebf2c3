import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { HapticEvent } from '../services/Haptics';
import { DURATION_MS } from './tokens';
import { useHaptics } from './useHaptics';
import { useTransitionStyle } from './useTransitionStyle';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_STYLES = { scale: { transform: [{ scale: 0.97 }] }, dim: { opacity: 0.6 } };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'disabled'> {
  role: Role;
  'aria-label': string;
  onPress: () => void;
  isDisabled?: boolean;
  /** `dim` suits full-width rows, whose edges should not move. */
  feedback?: keyof typeof PRESSED_STYLES;
  /** Triggered before `onPress`. */
  haptic?: HapticEvent;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: requires a role and a label, and shows that it is pressed. */
export function Touchable({
  onPress,
  onPressIn,
  onPressOut,
  isDisabled = false,
  feedback = 'scale',
  haptic,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const triggerHaptic = useHaptics();
  const [isPressed, setIsPressed] = useState(false);
  const transitionStyle = useTransitionStyle(['transform', 'opacity'], DURATION_MS.press);
  const pressedStyle = PRESSED_STYLES[useReducedMotion() ? 'dim' : feedback];
  return (
    <AnimatedPressable
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => {
        if (haptic) triggerHaptic(haptic);
        onPress();
      }}
      onPressIn={event => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[style, transitionStyle, isPressed && !isDisabled && pressedStyle]}
    />
  );
}
