import type { FileSystem } from '../../services/FileSystem';
import { serializeLibraryData, type LibraryData } from '../libraryData';
import { listSaveFiles, writeSaveFile } from './saveFiles';

const RETAINED_SAVE_COUNT = 3;
const SHA256_PATTERN = /[0-9a-f]{64}/g;

/** The save files on disk, and the images that they refer to. Calls must not overlap. */
interface SaveArchive {
  writeData(data: LibraryData): Promise<void>;
  /** Deletes the oldest saves, and returns the image ids that the remaining files refer to. */
  pruneSaves(): Promise<Set<string>>;
}

export function createSaveArchive(fileSystem: FileSystem): SaveArchive {
  const imageIdsByPath = new Map<string, string[]>();

  /** Searches the text instead of parsing it, so that a quarantined file keeps its images too. */
  async function getImageIds(path: string): Promise<string[]> {
    const imageIds = imageIdsByPath.get(path) ?? [
      ...new Set((await fileSystem.readText(path)).match(SHA256_PATTERN)),
    ];
    imageIdsByPath.set(path, imageIds);
    return imageIds;
  }

  return {
    async writeData(data) {
      const path = await writeSaveFile(fileSystem, serializeLibraryData(data));
      imageIdsByPath.set(
        path,
        data.images.map(image => image.id),
      );
    },
    async pruneSaves() {
      const saveFiles = await listSaveFiles(fileSystem);
      const expiredFiles = saveFiles.filter(file => !file.isQuarantined).slice(RETAINED_SAVE_COUNT);
      for (const { path } of expiredFiles) {
        await fileSystem.deletePath(path);
        imageIdsByPath.delete(path);
      }
      const retainedFiles = saveFiles.filter(file => !expiredFiles.includes(file));
      return new Set((await Promise.all(retainedFiles.map(file => getImageIds(file.path)))).flat());
    },
  };
}
