import { useEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useObservable } from '../../../services/useObservable';
import { useEditorSession } from '../EditorSessionContext';
import { createFieldEditor, type Field, type FieldEditor, type FieldMessage } from './createFieldEditor';

export interface FieldProps {
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export interface FormFields {
  editor: FieldEditor;
  message: FieldMessage | null;
  /** Whether the field being edited holds text that cannot be stored. */
  hasInvalidText: boolean;
  /** For the return key, which stays in an invalid field so that the owner can correct it. */
  focusUnlessInvalid: (inputRef: RefObject<TextInput | null>) => void;
  getFieldProps: <Value>(field: Field<Value>) => FieldProps;
}

/** Binds a form's inputs to a `FieldEditor`. If the form closes on a restored value, the snackbar says so. */
export function useFieldEditor(): FormFields {
  const session = useEditorSession();
  const [editor] = useState(() => createFieldEditor(session.holdPreview));
  const { input, message } = useObservable(editor);
  const invalidFieldKey = message?.kind === 'invalid' ? message.fieldKey : null;
  const hasInvalidText = input?.fieldKey === invalidFieldKey;

  useEffect(
    () => () => {
      editor.finishEdit();
      const lastMessage = editor.getValue().message;
      if (lastMessage?.kind === 'restored') session.showNotice(lastMessage.text);
    },
    [editor, session],
  );

  return {
    editor,
    message,
    hasInvalidText,
    focusUnlessInvalid(inputRef) {
      if (!hasInvalidText) inputRef.current?.focus();
    },
    getFieldProps: field => ({
      value: input?.fieldKey === field.key ? input.text : field.rule.formatValue(field.value),
      isInvalid: invalidFieldKey === field.key,
      onChangeText: text => editor.changeText(field, text),
      onBlur: () => editor.finishEdit(field.key),
    }),
  };
}
