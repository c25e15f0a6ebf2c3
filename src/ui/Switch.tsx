import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon, ICON_SIZE } from './Icon';
import { useColors } from './theme';
import { RADIUS, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { useTransitionStyle } from './useTransitionStyle';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;
const DISABLED_OPACITY = 0.45;
const THUMB_SHADOW = '0 1px 3px #2A1A0A33';

const TONES = {
  primary: { thumbColor: 'onPrimary', haptic: 'selection' },
  danger: { thumbColor: 'onStatus', haptic: 'mediumImpact' },
} as const;

interface SwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  tone?: keyof typeof TONES;
  isDisabled?: boolean;
}

export function Switch({
  accessibilityLabel,
  isOn,
  onChange,
  tone = 'primary',
  isDisabled,
}: SwitchProps): ReactElement {
  const colors = useColors();
  const transitionStyle = useTransitionStyle(['backgroundColor', 'transform']);
  const { thumbColor, haptic } = TONES[tone];
  const thumbStyle = {
    backgroundColor: colors[isOn ? thumbColor : 'switchThumb'],
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
  };
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      isDisabled={isDisabled}
      haptic={haptic}
      onPress={() => onChange(!isOn)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Animated.View
        style={[styles.track, transitionStyle, { backgroundColor: colors[isOn ? tone : 'track'] }]}
      >
        <Animated.View style={[styles.thumb, transitionStyle, thumbStyle]}>
          {isOn && <Icon icon={Check} size={ICON_SIZE.tiny} strokeWidth={3} color={tone} />}
        </Animated.View>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    borderRadius: RADIUS.round,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    boxShadow: THUMB_SHADOW,
  },
});
