import type { ReactElement } from 'react';
import { Touchable, type TouchableProps } from './Touchable';
import { useHaptics } from './useHaptics';

interface RadioOptionProps extends Pick<TouchableProps, 'onPress' | 'style' | 'children'> {
  accessibilityLabel: string;
  isSelected: boolean;
}

/** One choice of several, with the selection haptic. Its children show whether it is selected. */
export function RadioOption({
  accessibilityLabel,
  isSelected,
  onPress,
  ...touchableProps
}: RadioOptionProps): ReactElement {
  const triggerHaptic = useHaptics();
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
    />
  );
}
