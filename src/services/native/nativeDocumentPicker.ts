import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { DocumentPicker, DocumentPickResult } from '../DocumentPicker';
import { convertPathToUri, convertUriToPath } from './fileUri';

/** The library puts each copy in a new directory. A fixed name keeps the provider's name out of the path. */
const COPY_FILE_NAME = 'document';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function copyPickedDocument(maxByteCount: number): Promise<DocumentPickResult> {
  const [{ uri, name, size }] = await pick();
  if (size !== null && size > maxByteCount) return { status: 'tooLarge' };
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') return { status: 'failed' };
  return { status: 'picked', path: convertUriToPath(copy.localUri), fileName: name ?? COPY_FILE_NAME };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(maxByteCount) {
    try {
      return await copyPickedDocument(maxByteCount);
    } catch (error) {
      return { status: isCancellation(error) ? 'cancelled' : 'failed' };
    }
  },
  async saveDocument(path, mimeType) {
    try {
      const [{ error }] = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        copy: true,
      });
      return error ? 'failed' : 'saved';
    } catch (error) {
      return isCancellation(error) ? 'cancelled' : 'failed';
    }
  },
};
