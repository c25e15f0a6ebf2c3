import { launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import { deleteTemporaryPath } from '../deleteTemporaryPath';
import type { PhotoPicker, PhotoPickResult } from '../PhotoPicker';
import { convertUriToPath } from './fileUri';
import { nativeFileSystem } from './nativeFileSystem';

/** Any value below 1 makes iOS encode a JPEG. At 1, HEIC bytes can arrive in a `.jpg` file. */
const JPEG_QUALITY = 0.9;

/** Android leaves full-size copies of the photo, GPS included, in the cache directory under this prefix. */
const TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

function readResponse({ didCancel, errorCode, assets }: ImagePickerResponse): PhotoPickResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'permissionDenied' };
  const { uri, width = 0, height = 0 } = assets?.[0] ?? {};
  // A photo that cannot be loaded, such as one in iCloud while offline, has no error code and no size.
  if (!uri?.startsWith('file:') || width <= 0 || height <= 0) return { status: 'failed' };
  return { status: 'picked', path: convertUriToPath(uri) };
}

async function listTemporaryFiles(): Promise<string[]> {
  const { cacheDirectory } = nativeFileSystem;
  const names = await nativeFileSystem.listDirectory(cacheDirectory);
  return names
    .filter(name => name.startsWith(TEMPORARY_FILE_PREFIX))
    .map(name => `${cacheDirectory}/${name}`);
}

async function pickPhoto(maxDimension: number): Promise<PhotoPickResult> {
  // The caller may still be reading the file of an earlier pick.
  const retainedPaths = await listTemporaryFiles();
  const result = readResponse(
    await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: JPEG_QUALITY,
      assetRepresentationMode: 'compatible',
    }),
  );
  if (result.status === 'picked') retainedPaths.push(result.path);
  const orphanedPaths = (await listTemporaryFiles()).filter(path => !retainedPaths.includes(path));
  await Promise.all(orphanedPaths.map(path => deleteTemporaryPath(nativeFileSystem, path)));
  return result;
}

export const nativePhotoPicker: PhotoPicker = { pickPhoto };
