import { useState } from 'react';
import { MAX_IMPORT_BYTE_COUNT } from '../../domain/import/decodeImportFile';
import { normalizeLineBreaks } from '../../domain/import/splitSourceLines';
import { useServices } from '../../services/ServicesContext';
import { readImportFile } from './readImportFile';
import type { ImportRefusal } from './refusalMessages';

/** A native text field lays out all of its text at once, so a longer text is not shown in one. */
const MAX_EDITABLE_LENGTH = 60_000;

interface SourceState {
  text: string;
  /** The file that the text came from, or null. */
  fileName: string | null;
  /** Whether the text holds anything that the file does not. */
  isEdited: boolean;
}

export interface ImportSource extends SourceState {
  isEditable: boolean;
  isReadingFile: boolean;
  refusal: ImportRefusal | null;
  changeText(text: string): void;
  /** Appends the clipboard's text. */
  pasteText(): Promise<void>;
  /** Replaces the text with a file's. */
  chooseFile(): Promise<void>;
}

/** Holds the text to import, whether typed, pasted or read from a file. */
export function useImportSource(): ImportSource {
  const services = useServices();
  const [state, setState] = useState<SourceState>({ text: '', fileName: null, isEdited: false });
  const [refusal, setRefusal] = useState<ImportRefusal | null>(null);
  const [isReadingFile, setIsReadingFile] = useState(false);

  function changeText(text: string): void {
    if (text.length > MAX_IMPORT_BYTE_COUNT) return setRefusal('tooLarge');
    setRefusal(null);
    setState({ text, fileName: text === '' ? null : state.fileName, isEdited: text.trim() !== '' });
  }

  async function pasteText(): Promise<void> {
    const pastedText = normalizeLineBreaks(await services.clipboard.readText().catch(() => ''));
    if (pastedText.trim() === '') return setRefusal('emptyClipboard');
    changeText(state.text.trim() === '' ? pastedText : `${state.text.replace(/\n$/, '')}\n${pastedText}`);
  }

  async function chooseFile(): Promise<void> {
    setRefusal(null);
    setIsReadingFile(true);
    const file = await readImportFile(services);
    setIsReadingFile(false);
    if (file.status === 'refused') setRefusal(file.refusal);
    if (file.status !== 'read') return;
    if (file.text.trim() === '') return setRefusal('noItems');
    setState({ text: normalizeLineBreaks(file.text), fileName: file.fileName, isEdited: false });
  }

  const isEditable = state.text.length <= MAX_EDITABLE_LENGTH;
  return { ...state, isEditable, isReadingFile, refusal, changeText, pasteText, chooseFile };
}
