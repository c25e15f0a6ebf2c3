import { decodeImportFile, MAX_IMPORT_BYTE_COUNT } from '../../domain/import/decodeImportFile';
import type { Services } from '../../services/Services';
import type { ImportRefusal } from './refusalMessages';

type ImportFileResult =
  | { status: 'read'; text: string; fileName: string }
  | { status: 'refused'; refusal: ImportRefusal }
  | { status: 'cancelled' };

type FileServices = Pick<Services, 'documentPicker' | 'fileSystem'>;

async function readPickedFile({ documentPicker, fileSystem }: FileServices): Promise<ImportFileResult> {
  const pick = await documentPicker.pickDocument(MAX_IMPORT_BYTE_COUNT);
  if (pick.status === 'cancelled') return { status: 'cancelled' };
  if (pick.status !== 'picked') {
    return { status: 'refused', refusal: pick.status === 'tooLarge' ? 'tooLarge' : 'unreadable' };
  }
  try {
    // Some document providers report no size, so the picker cannot refuse every large file.
    const byteCount = (await fileSystem.getFileSize(pick.path)) ?? 0;
    if (byteCount > MAX_IMPORT_BYTE_COUNT) return { status: 'refused', refusal: 'tooLarge' };
    const file = decodeImportFile(await fileSystem.readBytes(pick.path));
    return file.isValid
      ? { status: 'read', text: file.text, fileName: pick.fileName }
      : { status: 'refused', refusal: file.refusal };
  } finally {
    await fileSystem.deletePath(pick.path);
  }
}

/** Lets the owner pick a file and returns its text. Never rejects. */
export function readImportFile(services: FileServices): Promise<ImportFileResult> {
  return readPickedFile(services).catch(() => ({ status: 'refused', refusal: 'unreadable' }));
}
