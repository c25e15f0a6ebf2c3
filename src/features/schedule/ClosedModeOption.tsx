import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RadioOption } from '../../ui/RadioOption';
import { SelectionRing } from '../../ui/SelectionRing';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SHADOW, SPACING } from '../../ui/tokens';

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
  return (
    <RadioOption accessibilityLabel={label} isSelected={isSelected} onPress={onPress} style={styles.option}>
      <View aria-hidden>{children}</View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {isSelected && <SelectionRing radius={RADIUS.group} offset={0} />}
    </RadioOption>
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
