import { toBase64 } from '@exodus/bytes/base64.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { LRUCache } from 'lru-cache';
import type { FileSystem } from '../../services/FileSystem';
import type { BoardEngine } from '../engine/BoardEngine';
import type { Scene } from '../scenes/Scene';
import type { IdleQueue } from './createIdleQueue';

/** Increment after any change to how boards look, so that phones discard their cached thumbnails. */
const RENDERER_VERSION = 2;

export const MAX_THUMBNAIL_COUNT = 300;

export interface ThumbnailRequest {
  scene: Scene;
  /** Pixels per board pixel. */
  scale: number;
}

export interface ThumbnailCache {
  /** Returns the URI of the scene's thumbnail, at any scale, if one has been loaded since launch. */
  findUri(scene: Scene): string | null;
  /** Renders the thumbnail unless its file exists. Resolves to null if `signal` aborts first. */
  loadUri(request: ThumbnailRequest, signal: AbortSignal): Promise<string | null>;
}

function getFileName({ scene, scale }: ThumbnailRequest): string {
  return `${bytesToHex(sha256(utf8ToBytes(`${RENDERER_VERSION} ${scale} ${scene.contentKey}`)))}.jpg`;
}

/** Keeps rendered scenes as JPEG files, named by their content, in the cache directory. */
export function createThumbnailCache(
  engine: Pick<BoardEngine, 'encodeScene'>,
  fileSystem: FileSystem,
  idleQueue: IdleQueue,
): ThumbnailCache {
  const directory = `${fileSystem.cacheDirectory}/thumbnails`;
  const temporaryPath = `${directory}/partial`;
  const loadedByContent = new LRUCache<string, { scale: number; uri: string }>({ max: MAX_THUMBNAIL_COUNT });
  const usedFileNames = new LRUCache<string, true>({ max: MAX_THUMBNAIL_COUNT });

  /** Deletes the files over the limit: first those unused since launch, then the least recently used. */
  async function pruneFiles(): Promise<void> {
    const fileNames = await fileSystem.listDirectory(directory);
    const unusedFileNames = fileNames.filter(fileName => !usedFileNames.has(fileName));
    const excessCount = Math.max(0, fileNames.length - MAX_THUMBNAIL_COUNT);
    await Promise.all(
      unusedFileNames
        .slice(0, excessCount)
        .map(fileName => fileSystem.deletePath(`${directory}/${fileName}`)),
    );
  }

  async function hasFile(path: string): Promise<boolean> {
    return (await fileSystem.getFileSize(path)) !== null;
  }

  async function storeFile(path: string, bytes: Uint8Array): Promise<void> {
    await fileSystem.createDirectory(directory);
    await fileSystem.writeBytes(temporaryPath, bytes);
    await fileSystem.moveFile(temporaryPath, path);
    await pruneFiles();
  }

  /** Resolves to the URI of the file at `path`, or to a data URI if it cannot be written, as on a full disk. */
  async function renderThumbnail({ scene, scale }: ThumbnailRequest, path: string): Promise<string> {
    // An earlier task in the queue may have had the same content.
    if (await hasFile(path)) return fileSystem.getFileUri(path);
    const bytes = await engine.encodeScene(scene, 'jpeg', scale, idleQueue.yieldThread);
    return storeFile(path, bytes).then(
      () => fileSystem.getFileUri(path),
      () => `data:image/jpeg;base64,${toBase64(bytes)}`,
    );
  }

  return {
    findUri: scene => loadedByContent.get(scene.contentKey)?.uri ?? null,
    async loadUri({ scene, scale }, signal) {
      const loaded = loadedByContent.get(scene.contentKey);
      // A larger thumbnail of the scene serves a smaller request.
      const request = { scene, scale: Math.max(scale, loaded?.scale ?? 0) };
      const fileName = getFileName(request);
      const path = `${directory}/${fileName}`;
      usedFileNames.set(fileName, true);

      // The system may clear the cache directory at any time, so the file of a loaded thumbnail is checked too.
      const isStored = await hasFile(path);
      if (isStored && loaded?.scale === request.scale) return loaded.uri;
      const uri = isStored
        ? await fileSystem.getFileUri(path)
        : await idleQueue.runTask(() => renderThumbnail(request, path), signal);
      if (uri === null || signal.aborted) return null;
      loadedByContent.set(scene.contentKey, { scale: request.scale, uri });
      return uri;
    },
  };
}
