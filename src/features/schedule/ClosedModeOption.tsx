import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SelectionRing } from '../../ui/SelectionRing';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SHADOW, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useHaptics } from '../../ui/useHaptics';

interface ClosedModeOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** What the TV shows in this mode. */
  children: ReactNode;
}

export function ClosedModeOption({
  label,
  isSelected,
  onPress,
  children,
}: ClosedModeOptionProps): ReactElement {
  const styles = useStyles();
  const triggerHaptic = useHaptics();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
      style={styles.option}
    >
      <View aria-hidden>{children}</View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {isSelected && <SelectionRing radius={RADIUS.group} offset={0} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.control,
    padding: SPACING.control + SPACING.hairline,
    borderRadius: RADIUS.group,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.group,
  },
  label: { flex: 1 },
}));
