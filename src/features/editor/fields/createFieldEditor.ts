import { v4 as createUuid } from 'uuid';
import { createObservable, type Observable } from '../../../services/createObservable';
import type { FieldRule } from './fieldRules';

export interface Field<Value> {
  /** Unique within the form. */
  key: string;
  value: Value;
  rule: FieldRule<Value>;
  /** Receives valid values only. Every call of one edit has the same `undoGroup`. */
  writeValue(value: Value, undoGroup: string): void;
}

export interface FieldMessage {
  fieldKey: string;
  /** `invalid` describes the text in the field, and `restored` the text that was discarded. */
  kind: 'invalid' | 'restored';
  text: string;
}

interface FieldEditorState {
  /** The typed text of the field being edited. Every other field shows its formatted value. */
  input: { fieldKey: string; text: string } | null;
  message: FieldMessage | null;
}

/** Edits the text fields of one form, one at a time. An edit lasts from the first keystroke to the blur. */
export interface FieldEditor extends Observable<FieldEditorState> {
  changeText<Value>(field: Field<Value>, text: string): void;
  /** Ends the edit. With `fieldKey`, ends it only if that field is the one being edited. */
  finishEdit(fieldKey?: string): void;
  setMessage(message: FieldMessage | null): void;
}

interface Edit {
  fieldKey: string;
  undoGroup: string;
  initialText: string;
  restoreValue(): void;
  restoredMessage: string;
  /** Set while the text is invalid. */
  releasePreview: (() => void) | null;
}

function startEdit<Value>({ key, value, rule, writeValue }: Field<Value>): Edit {
  const undoGroup = createUuid();
  const initialText = rule.formatValue(value);
  const outcome = initialText === '' ? 'it’s empty again' : `it’s back to ${initialText}`;
  return {
    fieldKey: key,
    undoGroup,
    initialText,
    restoreValue: () => writeValue(value, undoGroup),
    restoredMessage: `That ${rule.noun} couldn’t be used, so ${outcome}.`,
    releasePreview: null,
  };
}

/**
 * Invalid text restores the stored value at once, not on blur. So no autosave, publish or kill can keep a
 * valid prefix, such as "1.25" of "1.250". Meanwhile the board shows the last valid value: `holdPreview`
 * runs `restoreValue` without changing the preview, until the function that it returns is called.
 */
export function createFieldEditor(holdPreview: (restoreValue: () => void) => () => void): FieldEditor {
  const { getValue, setValue, subscribe } = createObservable<FieldEditorState>({
    input: null,
    message: null,
  });
  let edit: Edit | null = null;

  function finishEdit(fieldKey?: string): void {
    if (edit === null || (fieldKey !== undefined && fieldKey !== edit.fieldKey)) return;
    const { releasePreview, restoredMessage } = edit;
    const restored: FieldMessage = { fieldKey: edit.fieldKey, kind: 'restored', text: restoredMessage };
    edit = null;
    releasePreview?.();
    setValue({ input: null, message: releasePreview ? restored : getValue().message });
  }

  function changeText<Value>(field: Field<Value>, text: string): void {
    if (edit?.fieldKey !== field.key) finishEdit();
    edit ??= startEdit(field);
    const input = { fieldKey: field.key, text };
    const result = field.rule.parseText(text);

    // The initial text is always accepted: a new item's name starts empty.
    if (!result.isValid && text.trim() !== edit.initialText) {
      edit.releasePreview ??= holdPreview(edit.restoreValue);
      setValue({ input, message: { fieldKey: field.key, kind: 'invalid', text: result.message } });
      return;
    }
    if (result.isValid) field.writeValue(result.value, edit.undoGroup);
    else edit.restoreValue();
    edit.releasePreview?.();
    edit.releasePreview = null;
    setValue({ input, message: null });
  }

  return {
    getValue,
    subscribe,
    changeText,
    finishEdit,
    setMessage: message => setValue({ ...getValue(), message }),
  };
}
