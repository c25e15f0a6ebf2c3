import { deleteTemporaryPath } from '../../services/deleteTemporaryPath';
import type { FileSystem } from '../../services/FileSystem';
import type { Library } from '../../store/Library';
import { processInSequence, type ProgressOptions } from './processInSequence';
import type { StagedBackup } from './stageBackup';

/**
 * Replaces the library, or rejects and leaves it as it was. Images are named by their content, so copying them
 * overwrites nothing, and the one write of `replaceData` commits the restore.
 */
export async function restoreBackup(
  fileSystem: FileSystem,
  library: Library,
  { data, directory }: StagedBackup,
  options: ProgressOptions = {},
): Promise<void> {
  const imageIds = data.images.map(image => image.id);
  const releaseImages = library.retainImages(imageIds);
  try {
    await processInSequence(imageIds, options, id => library.copyImageFile(`${directory}/${id}`, id));
    await library.replaceData(data);
  } finally {
    releaseImages();
    await deleteTemporaryPath(fileSystem, directory);
  }
}
