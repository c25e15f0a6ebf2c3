import type { FileSystem } from '../../services/FileSystem';
import {
  EMPTY_LIBRARY_DATA,
  parseLibraryData,
  type LibraryData,
  type LibraryParseResult,
} from '../libraryData';
import { getSaveDirectory, listSaveFiles, quarantineSaveFile } from './saveFiles';

export type LoadFailure = { status: 'unreadable' } | { status: 'newerVersion' };

/** `isRecovered` means that the newest save was unreadable, so `data` lacks its changes. */
type LoadResult = { status: 'loaded'; data: LibraryData; isRecovered: boolean } | LoadFailure;

export interface LoadOptions {
  /** When no save file is readable, quarantines them all and starts empty. Requires the owner's consent. */
  shouldStartEmpty?: boolean;
}

async function readSaveFile(fileSystem: FileSystem, path: string): Promise<LibraryParseResult> {
  // iOS rejects invalid UTF-8, so a rejection can be permanent. The second read rules out a transient one.
  const text = await fileSystem
    .readText(path)
    .catch(() => fileSystem.readText(path))
    .catch(() => null);
  return text === null ? { status: 'invalid' } : parseLibraryData(text);
}

async function loadNewestValidFile(fileSystem: FileSystem, options: LoadOptions): Promise<LoadResult> {
  await fileSystem.createDirectory(getSaveDirectory(fileSystem));
  const saveFiles = (await listSaveFiles(fileSystem)).filter(file => !file.isQuarantined);
  const unreadablePaths: string[] = [];
  let data: LibraryData | undefined;

  for (const { path } of saveFiles) {
    const result = await readSaveFile(fileSystem, path);
    if (result.status === 'newerVersion') return { status: 'newerVersion' };
    if (result.status === 'valid') {
      data = result.data;
      break;
    }
    unreadablePaths.push(path);
  }

  if (!data && saveFiles.length > 0 && !options.shouldStartEmpty) return { status: 'unreadable' };
  for (const path of unreadablePaths) await quarantineSaveFile(fileSystem, path);
  return { status: 'loaded', data: data ?? EMPTY_LIBRARY_DATA, isRecovered: unreadablePaths.length > 0 };
}

/** Loads the newest save that validates. A failed load changes no file. */
export function loadLibraryData(fileSystem: FileSystem, options: LoadOptions = {}): Promise<LoadResult> {
  return loadNewestValidFile(fileSystem, options).catch(() => ({ status: 'unreadable' }));
}
