import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeText } from '../domain/text';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Chip } from './Chip';
import { TextField } from './TextField';
import { SPACING } from './tokens';
import { announceMessage } from './useAnnouncement';
import { useDiscardGuard } from './useDiscardGuard';
import { useSheet } from './useSheet';
import { useSheetAutoFocus } from './useSheetAutoFocus';

interface RenameSheetProps {
  title: string;
  subtitle?: string;
  initialName: string;
  /** Returns the message for an invalid name, or null. It receives normalized text, which may be empty. */
  getNameError: (name: string) => string | null;
  suggestions?: readonly string[];
  saveLabel?: string;
  /** Receives the normalized name as the sheet starts to close. */
  onSave: (name: string) => void;
  /** Runs once the sheet has closed after a save. */
  onAfterSave?: () => void;
  onClose: () => void;
}

export function RenameSheet({
  title,
  subtitle,
  initialName,
  getNameError,
  suggestions = [],
  saveLabel = 'Save',
  onSave,
  onAfterSave,
  onClose,
}: RenameSheetProps): ReactElement {
  const { sheetRef, closeSheet } = useSheet();
  const autoFocusProps = useSheetAutoFocus();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const { onCloseRequest, discardDialog } = useDiscardGuard({
    hasChanges: ![initialName, ''].includes(normalizeText(text)),
    title: 'Discard this name?',
    message: 'It hasn’t been saved.',
    onDiscard: closeSheet,
  });

  function changeText(newText: string): void {
    const name = normalizeText(newText);
    setText(newText);
    // Clearing the field is the first step of typing a new name, so only saving reports an empty one.
    setError(name === '' ? null : getNameError(name));
  }

  function saveName(): void {
    const name = normalizeText(text);
    const nameError = getNameError(name);
    setError(nameError);
    if (nameError) return;
    onSave(name);
    announceMessage(`Saved as ${name}.`);
    closeSheet(onAfterSave);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      title={title}
      subtitle={subtitle}
      footer={<Button label={saveLabel} isDisabled={error !== null} onPress={saveName} />}
      onClose={onClose}
      onCloseRequest={onCloseRequest}
    >
      <TextField
        label="Name"
        value={text}
        error={error}
        {...autoFocusProps}
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={saveName}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(name => (
            <Chip key={name} label={name} onPress={() => changeText(name)} style={styles.suggestion} />
          ))}
        </View>
      )}
      {discardDialog}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.control },
  suggestion: { flexGrow: 1 },
});
