import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ICON_SIZE } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SHADOW, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { useHaptics } from './useHaptics';
import { useLayout } from './useLayout';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const triggerHaptic = useHaptics();
  const { isLargeText } = useLayout();

  function selectValue(newValue: Value): void {
    if (newValue === value) return;
    triggerHaptic('selection');
    onChange(newValue);
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.target, isLargeText && styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} size={ICON_SIZE.small} color={color} />}
              <Text variant="label" color={color} align="center" style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: colors.fill },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, padding: SEGMENT_INSET },
  equalTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.field - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: SHADOW.group },
  label: { flexShrink: 1 },
}));
