// No file library replaces a file atomically on both platforms, so each save gets a new generation number.
import type { FileSystem } from '../../services/FileSystem';

const SAVE_FILE_NAME = /^library-(\d+)\.json(\.unreadable)?$/;
const UNREADABLE_SUFFIX = '.unreadable';

interface SaveFile {
  path: string;
  generation: number;
  /** A quarantined file failed to load. It is kept, and never loaded, changed or deleted. */
  isQuarantined: boolean;
}

export function getSaveDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentsDirectory}/library`;
}

/** Returns the save files, newest first. */
export async function listSaveFiles(fileSystem: FileSystem): Promise<SaveFile[]> {
  const directory = getSaveDirectory(fileSystem);
  const saveFiles = (await fileSystem.listDirectory(directory)).flatMap(fileName => {
    const [, generation, suffix] = SAVE_FILE_NAME.exec(fileName) ?? [];
    if (generation === undefined) return [];
    return [
      {
        path: `${directory}/${fileName}`,
        generation: Number(generation),
        isQuarantined: suffix !== undefined,
      },
    ];
  });
  return saveFiles.sort((first, second) => second.generation - first.generation);
}

/** Writes `text` as the next generation and returns its path. The file appears whole or not at all. */
export async function writeSaveFile(fileSystem: FileSystem, text: string): Promise<string> {
  const directory = getSaveDirectory(fileSystem);
  const [newestFile] = await listSaveFiles(fileSystem);
  const path = `${directory}/library-${(newestFile?.generation ?? 0) + 1}.json`;
  const temporaryPath = `${directory}/library.tmp`;
  await fileSystem.writeText(temporaryPath, text);
  await fileSystem.moveFile(temporaryPath, path);
  return path;
}

export function quarantineSaveFile(fileSystem: FileSystem, path: string): Promise<void> {
  return fileSystem.moveFile(path, path + UNREADABLE_SUFFIX);
}
