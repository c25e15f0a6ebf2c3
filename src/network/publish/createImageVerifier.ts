import { getImageLocalPath } from '../../domain/image';
import { createTaskQueue } from '../../services/createTaskQueue';
import type { FileSystem } from '../../services/FileSystem';

interface VerifiedImage {
  path: string;
  byteCount: number;
}

/** Resolves to null if the file is missing, unreadable or does not match its id. */
export type ImageVerifier = (imageId: string) => Promise<VerifiedImage | null>;

async function verifyImageFile(fileSystem: FileSystem, imageId: string): Promise<VerifiedImage | null> {
  const path = `${fileSystem.documentsDirectory}/${getImageLocalPath(imageId)}`;
  const byteCount = await fileSystem.getFileSize(path);
  return byteCount && (await fileSystem.hashFile(path)) === imageId ? { path, byteCount } : null;
}

/**
 * The native transport uploads a missing file as an empty body, so each file is checked first. The jobs of
 * one publish share a verifier, which hashes each file once and one file at a time, in the order asked.
 */
export function createImageVerifier(fileSystem: FileSystem): ImageVerifier {
  const results = new Map<string, Promise<VerifiedImage | null>>();
  const enqueueTask = createTaskQueue();

  return imageId => {
    const result =
      results.get(imageId) ?? enqueueTask(() => verifyImageFile(fileSystem, imageId)).catch(() => null);
    results.set(imageId, result);
    return result;
  };
}
