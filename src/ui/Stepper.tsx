import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StepperButton } from './StepperButton';
import { TextInput } from './TextInput';
import { createThemedStyles } from './theme';
import { RADIUS, TOUCH_TARGET_SIZE } from './tokens';
import { MAX_COMPACT_FONT_SCALE } from './typography';
import { announceMessage } from './useAnnouncement';
import { useHaptics } from './useHaptics';
import { useLayout } from './useLayout';

const VALUE_WIDTH = 60;

interface StepperProps {
  accessibilityLabel: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Follows the value: "sec". */
  unit: string;
  onChange: (value: number) => void;
  /** Called when a tap, a hold or typing ends. */
  onChangeEnd?: () => void;
  /** Reports typed text that is not an integer in range, which is never passed to `onChange`. */
  onValidityChange: (isValid: boolean) => void;
  /** Called with each change: with the value that replaces the typed text if that is invalid, else with null. */
  onFallbackChange?: (fallbackValue: number | null) => void;
}

interface TypingState {
  text: string;
  valueOnFocus: number;
  /** Set until the first keystroke. `selectTextOnFocus` would lose its selection when the unit is removed. */
  selection?: { start: number; end: number };
}

export function Stepper({
  accessibilityLabel,
  value,
  min,
  max,
  step,
  unit,
  onChange,
  onChangeEnd = () => {},
  onValidityChange,
  onFallbackChange,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const triggerHaptic = useHaptics();
  const { compactFontScale } = useLayout();
  const [typing, setTyping] = useState<TypingState | null>(null);

  function stepTo(newValue: number): void {
    const clampedValue = Math.min(max, Math.max(min, newValue));
    triggerHaptic('selection');
    announceMessage(`${clampedValue} ${unit}`);
    if (typing) setTyping({ text: String(clampedValue), valueOnFocus: clampedValue });
    onValidityChange(true);
    onFallbackChange?.(null);
    onChange(clampedValue);
  }

  function parseValue(text: string): number | null {
    return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max ? Number(text) : null;
  }

  function startTyping(): void {
    const text = String(value);
    setTyping({ text, valueOnFocus: value, selection: { start: 0, end: text.length } });
  }

  /** Applies each valid keystroke, so that leaving the route while typing loses nothing. */
  function changeText(text: string): void {
    const valueOnFocus = typing?.valueOnFocus ?? value;
    const typedValue = parseValue(text);
    setTyping({ text, valueOnFocus });
    if (typedValue !== null) onValidityChange(true);
    onFallbackChange?.(typedValue === null ? valueOnFocus : null);
    onChange(typedValue ?? valueOnFocus);
  }

  function finishTyping(): void {
    if (typing) onValidityChange(parseValue(typing.text) !== null);
    setTyping(null);
    onChangeEnd();
  }

  return (
    <View style={styles.stepper}>
      <StepperButton
        icon={Minus}
        accessibilityLabel={`Decrease ${accessibilityLabel}`}
        isDisabled={value <= min}
        onStep={() => stepTo((Math.ceil(value / step) - 1) * step)}
        onStepEnd={onChangeEnd}
      />
      <TextInput
        accessibilityLabel={accessibilityLabel}
        variant="headline"
        value={typing?.text ?? `${value} ${unit}`}
        inputMode="numeric"
        returnKeyType="done"
        selection={typing?.selection}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        onFocus={startTyping}
        onChangeText={changeText}
        onBlur={finishTyping}
        style={[styles.value, { width: VALUE_WIDTH * compactFontScale }]}
      />
      <StepperButton
        icon={Plus}
        accessibilityLabel={`Increase ${accessibilityLabel}`}
        isDisabled={value >= max}
        onStep={() => stepTo((Math.floor(value / step) + 1) * step)}
        onStepEnd={onChangeEnd}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: { flexDirection: 'row', borderRadius: RADIUS.round, backgroundColor: colors.fill },
  value: { minHeight: TOUCH_TARGET_SIZE, textAlign: 'center' },
}));
