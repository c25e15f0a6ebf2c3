import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon, ICON_SIZE } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { OUTLINE_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { MAX_FONT_SCALE } from './typography';
import { useTransitionStyle } from './useTransitionStyle';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Omit it for a suggestion, which is a button and not a toggle. */
  isSelected?: boolean;
  /** Adds a check while selected. */
  hasCheck?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  hasCheck = false,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle(['backgroundColor', 'borderColor']);
  const isSuggestion = isSelected === undefined;
  const unselectedColor = isSuggestion ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable
      role={isSuggestion ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.chip, style]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          isSuggestion && styles.suggestion,
          isSelected && styles.selected,
          transitionStyle,
        ]}
      />
      {isSelected && hasCheck && (
        <Icon icon={Check} size={ICON_SIZE.tiny} strokeWidth={3} color="onPrimary" />
      )}
      <Text
        variant="label"
        color={isSelected ? 'onPrimary' : unselectedColor}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.group + OUTLINE_WIDTH,
  },
  background: {
    borderRadius: RADIUS.round,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.track,
    backgroundColor: colors.transparent,
  },
  suggestion: { backgroundColor: colors.fill, borderColor: colors.fill },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
