import type { DocumentPicker } from '../../../src/services/DocumentPicker';
import { writeTemporaryFile } from './browserFileSystem';
import { chooseFile } from './chooseFile';
import { downloadFile } from './downloadFile';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(maxByteCount) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    try {
      return { status: 'picked', path: await writeTemporaryFile(file), fileName: file.name };
    } catch {
      return { status: 'failed' };
    }
  },
  saveDocument: (path, mimeType) =>
    downloadFile(path, mimeType).then(
      () => 'saved',
      () => 'failed',
    ),
};
