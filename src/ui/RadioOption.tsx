import type { ReactElement } from 'react';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioOptionProps extends Pick<TouchableProps, 'onPress' | 'style' | 'children'> {
  accessibilityLabel: string;
  isSelected: boolean;
}

/** One choice of several, with the selection haptic. Its children show whether it is selected. */
export function RadioOption({
  accessibilityLabel,
  isSelected,
  ...touchableProps
}: RadioOptionProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      haptic="selection"
    />
  );
}
