import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { IconCircle } from '../../ui/IconCircle';
import { FieldError } from '../../ui/FieldError';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/tokens';
import { ImportTextBox } from './ImportTextBox';
import { REFUSAL_MESSAGES } from './refusalMessages';
import type { ImportFlow } from './useImportFlow';

interface ImportSourceEditorProps {
  flow: ImportFlow;
  onFocusChange?: (isFocused: boolean) => void;
}

/** The text to import, with the buttons that fill it from the clipboard or a file. */
export function ImportSourceEditor({ flow, onFocusChange }: ImportSourceEditorProps): ReactElement {
  const { source } = flow;
  const [isConfirmingReplacement, setIsConfirmingReplacement] = useState(false);
  return (
    <>
      <View style={styles.field}>
        {source.isEditable ? (
          <ImportTextBox
            text={source.text}
            initialSelection={flow.rangeToFix}
            onChangeText={source.changeText}
            onFocusChange={onFocusChange}
          />
        ) : (
          <ListGroup>
            <ListRow
              icon={FileText}
              title={source.fileName ?? 'Pasted text'}
              subtitle="Too long to edit here"
              trailing={
                <Button
                  size="small"
                  variant="secondary"
                  label="Remove"
                  onPress={() => source.changeText('')}
                />
              }
            />
          </ListGroup>
        )}
        <FieldError message={source.refusal && REFUSAL_MESSAGES[source.refusal]} />
      </View>
      <View style={styles.buttons}>
        <Button
          size="small"
          variant="secondary"
          icon={ClipboardPaste}
          label="Paste"
          onPress={source.pasteText}
          style={styles.button}
        />
        <Button
          size="small"
          variant="secondary"
          icon={FileUp}
          label="Choose a file"
          isBusy={source.isReadingFile}
          onPress={source.isEdited ? () => setIsConfirmingReplacement(true) : source.chooseFile}
          style={styles.button}
        />
      </View>
      {isConfirmingReplacement && (
        <Dialog
          picture={<IconCircle icon={Replace} />}
          title="Replace your text?"
          message="The file takes the place of the text that you entered."
          action={{ label: 'Replace with a file', onPress: source.chooseFile }}
          cancelLabel="Keep my text"
          onClose={() => setIsConfirmingReplacement(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.control },
  button: { flexGrow: 1, minWidth: '48%' },
});
