import { v4 as createUuid } from 'uuid';
import { hasJpegSignature } from '../../domain/image';
import { deleteTemporaryPath } from '../../services/deleteTemporaryPath';
import type { FileSystem } from '../../services/FileSystem';
import type { Services } from '../../services/Services';
import type { JpegFile } from '../../store/createImageStore';
import { compressPhoto, MAX_PHOTO_DIMENSION, type JpegSource } from './compressPhoto';
import { PhotoError, type PhotoFailureReason } from './PhotoError';
import { readPickedPhoto } from './readPickedPhoto';
import { readImageSize, redrawAsJpeg } from './skiaImages';

/** Less free space than this counts as a full disk. The native libraries name no cause for a failure. */
const LOW_DISK_BYTE_COUNT = 20_000_000;
const FLATTEN_OPTIONS = { maxDimension: MAX_PHOTO_DIMENSION, quality: 0.95 };

export type PhotoServices = Pick<Services, 'fileSystem' | 'imageCompressor' | 'photoPicker'>;

type PhotoImportResult =
  { status: 'stored' | 'cancelled' | 'permissionDenied' } | { status: 'failed'; reason: PhotoFailureReason };

interface PhotoImportCallbacks {
  /** Copies the finished JPEG, a temporary file, into permanent storage. */
  storeJpeg: (file: JpegFile) => Promise<void>;
  /** Receives 0 to 1. The first call follows the owner's choice. */
  onProgress: (fraction: number) => void;
}

async function isDiskFull(fileSystem: FileSystem): Promise<boolean> {
  return (await fileSystem.getFreeByteCount().catch(() => Infinity)) < LOW_DISK_BYTE_COUNT;
}

/** The compressor paints no background, so any format that may be transparent is drawn on white first. */
async function readOpaqueJpeg(
  fileSystem: FileSystem,
  path: string,
  temporaryDirectory: string,
): Promise<JpegSource> {
  const bytes = await readPickedPhoto(fileSystem, path);
  if (hasJpegSignature(bytes)) return { path, bytes };

  const flattened = {
    path: `${temporaryDirectory}/flattened.jpg`,
    bytes: redrawAsJpeg(bytes, FLATTEN_OPTIONS),
  };
  await fileSystem.writeBytes(flattened.path, flattened.bytes);
  return flattened;
}

async function storePickedPhoto(
  services: PhotoServices,
  pickedPath: string,
  { storeJpeg, onProgress }: PhotoImportCallbacks,
): Promise<void> {
  const { fileSystem } = services;
  const temporaryDirectory = `${fileSystem.cacheDirectory}/photo-${createUuid()}`;
  const outputPath = `${temporaryDirectory}/output.jpg`;
  try {
    onProgress(0);
    // On iOS the compressor crashes the app when it cannot write its result.
    if (await isDiskFull(fileSystem))
      throw new PhotoError('diskFull', `Under ${LOW_DISK_BYTE_COUNT} bytes are free`);
    await fileSystem.createDirectory(temporaryDirectory);
    const source = await readOpaqueJpeg(fileSystem, pickedPath, temporaryDirectory);
    const bytes = await compressPhoto(services, source, onProgress);
    await fileSystem.writeBytes(outputPath, bytes);
    onProgress(1);
    await storeJpeg({ path: outputPath, ...readImageSize(bytes) });
  } finally {
    await Promise.all([pickedPath, temporaryDirectory].map(path => deleteTemporaryPath(fileSystem, path)));
  }
}

async function createFailure(fileSystem: FileSystem, reason: PhotoFailureReason): Promise<PhotoImportResult> {
  return { status: 'failed', reason: (await isDiskFull(fileSystem)) ? 'diskFull' : reason };
}

/** Opens the gallery and stores the chosen photo. Never rejects. Only one call may be pending. */
export async function importPhoto(
  services: PhotoServices,
  callbacks: PhotoImportCallbacks,
): Promise<PhotoImportResult> {
  try {
    const pick = await services.photoPicker.pickPhoto(MAX_PHOTO_DIMENSION);
    if (pick.status === 'picked') {
      await storePickedPhoto(services, pick.path, callbacks);
      return { status: 'stored' };
    }
    return pick.status === 'failed'
      ? createFailure(services.fileSystem, 'unreadable')
      : { status: pick.status };
  } catch (error) {
    return createFailure(services.fileSystem, error instanceof PhotoError ? error.reason : 'unreadable');
  }
}
