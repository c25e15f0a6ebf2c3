import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { TextRange } from '../../domain/import/findLineRange';
import { FieldOutline } from '../../ui/FieldOutline';
import { IconButton } from '../../ui/IconButton';
import { TextInput } from '../../ui/TextInput';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useFieldFocus } from '../../ui/useFieldFocus';

const MIN_HEIGHT = 96;
const LINE_HEIGHT = 22;
const PLACEHOLDER =
  'Type or paste your menu, like this:\n\nCOFFEE\nFlat white 3.50\nMocha - with dark chocolate 3.90';

interface ImportTextBoxProps {
  text: string;
  /** Focuses the box and selects this range when it mounts. */
  initialSelection: TextRange | null;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

/** A multi-line field that fills the free height and scrolls its text. */
export function ImportTextBox({
  text,
  initialSelection,
  onChangeText,
  onFocusChange,
}: ImportTextBoxProps): ReactElement {
  const styles = useStyles();
  const [selection, setSelection] = useState(initialSelection ?? undefined);
  const { isFocused, focusHandlers } = useFieldFocus({
    onFocus: () => onFocusChange?.(true),
    onBlur: () => onFocusChange?.(false),
  });
  // A controlled selection makes the caret jump on Android, so control ends with the owner's first action.
  const releaseSelection = (): void => setSelection(undefined);
  return (
    <View style={styles.box}>
      <TextInput
        {...focusHandlers}
        accessibilityLabel="Menu text"
        variant="callout"
        multiline
        autoCorrect={false}
        autoFocus={initialSelection !== null}
        placeholder={PLACEHOLDER}
        value={text}
        selection={selection}
        onPressIn={releaseSelection}
        onSelectionChange={isFocused ? releaseSelection : undefined}
        onChangeText={newText => {
          releaseSelection();
          onChangeText(newText);
        }}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
      <FieldOutline isFocused={isFocused} isInvalid={false} />
      {isFocused && (
        <View style={styles.doneButton}>
          <IconButton
            icon={KeyboardOff}
            accessibilityLabel="Hide the keyboard"
            background="fill"
            onPress={Keyboard.dismiss}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { flexGrow: 1, minHeight: MIN_HEIGHT, borderRadius: RADIUS.field, backgroundColor: colors.surface },
  doneButton: { position: 'absolute', right: SPACING.small, bottom: SPACING.small },
  input: {
    paddingHorizontal: SPACING.group + SPACING.hairline,
    paddingTop: SPACING.group,
    paddingBottom: SPACING.group,
    lineHeight: LINE_HEIGHT,
  },
}));
