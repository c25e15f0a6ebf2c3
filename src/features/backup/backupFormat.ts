import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { sha256Schema } from '../../domain/image';
import { timestampSchema } from '../../domain/primitives';

export const BACKUP_FORMAT = 'menu-board-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/zip';

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const LIBRARY_ENTRY_NAME = 'library.json';

/** Bounds the file, and the sum of its entries after inflation. */
export const MAX_BACKUP_BYTES = 1_000_000_000;
export const MAX_MANIFEST_BYTES = 10_000;
export const MAX_LIBRARY_BYTES = 50_000_000;
export const MAX_IMAGE_BYTES = 5_000_000;

/** The fields that every version of the format keeps. */
export const manifestHeaderSchema = v.looseObject({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const manifestSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  librarySha256: sha256Schema,
});

export type BackupManifest = v.InferOutput<typeof manifestSchema>;

export function hashBytes(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}
