import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import writeFileAtomic from 'write-file-atomic';
import { sha256Schema } from '../../src/domain/image';
import type { Clock } from '../../src/services/Clock';

/** How long an upload that no menu has used is kept, so that the retry of a failed publish can skip it. */
export const UPLOAD_RETENTION_MS = 24 * 60 * 60 * 1000;

const EXTENSION = '.jpg';

export interface ImageStore {
  listHashes(): string[];
  hasImage(hash: string): boolean;
  getPath(hash: string): string;
  /** The image is listed only after the whole file is on disk. */
  saveImage(hash: string, bytes: Buffer): Promise<void>;
  /** Deletes every image except `referencedHashes` and recent uploads that no menu has used yet. */
  pruneImages(referencedHashes: string[]): void;
}

export function openImageStore(directory: string, clock: Clock): ImageStore {
  mkdirSync(directory, { recursive: true });
  const storedHashes = new Set(
    readdirSync(directory)
      .map(fileName => path.basename(fileName, EXTENSION))
      .filter(hash => v.is(sha256Schema, hash)),
  );
  const unusedUploadTimes = new Map<string, number>();
  const getPath = (hash: string): string => path.resolve(directory, hash + EXTENSION);
  const isRecentUpload = (hash: string): boolean =>
    clock.getTime() - (unusedUploadTimes.get(hash) ?? -Infinity) < UPLOAD_RETENTION_MS;

  return {
    listHashes: () => [...storedHashes],
    hasImage: hash => storedHashes.has(hash),
    getPath,
    async saveImage(hash, bytes) {
      await writeFileAtomic(getPath(hash), bytes);
      storedHashes.add(hash);
      unusedUploadTimes.set(hash, clock.getTime());
    },
    pruneImages(referencedHashes) {
      for (const hash of storedHashes) {
        if (referencedHashes.includes(hash)) {
          unusedUploadTimes.delete(hash);
        } else if (!isRecentUpload(hash)) {
          rmSync(getPath(hash), { force: true });
          storedHashes.delete(hash);
          unusedUploadTimes.delete(hash);
        }
      }
    },
  };
}
