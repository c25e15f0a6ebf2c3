import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps {
  accessibilityLabel: string;
  valueText: string | undefined;
  onAdjust: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One element for screen readers, which a swipe up or down adjusts by a step. */
export function Adjustable({
  accessibilityLabel,
  valueText,
  onAdjust,
  style,
  children,
}: AdjustableProps): ReactElement {
  return (
    <View
      accessible
      // iOS maps `role="slider"` to no trait, so VoiceOver would not adjust it.
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)}
      style={style}
    >
      {children}
    </View>
  );
}
