import * as v from 'valibot';
import { getImageLocalPath, IMAGE_DIRECTORY, imageSchema } from '../domain/image';
import { listImageIds } from '../domain/menuDocument';
import type { EnqueueTask } from '../services/createTaskQueue';
import type { FileSystem } from '../services/FileSystem';
import { isFileIntact } from '../services/isFileIntact';
import type { ActionDependencies } from './ActionDependencies';

export interface JpegFile {
  path: string;
  width: number;
  height: number;
}

export interface ImageActions {
  /** Returns the absolute path of the image's file. */
  getImagePath(imageId: string): string;
  /** Keeps the images from deletion until the returned function is called. */
  retainImages(imageIds: string[]): () => void;
  /** Copies a JPEG into the library, once for each content, and calls `attachImage` to put it on a menu. */
  addImage(file: JpegFile, attachImage: (imageId: string) => void): Promise<void>;
  /** Copies a file whose SHA-256 is `imageId`, and adds no row. The caller retains `imageId` first. */
  copyImageFile(sourcePath: string, imageId: string): Promise<void>;
}

export interface ImageStore {
  actions: ImageActions;
  deleteUnusedRows(): void;
  /** Deletes each file that is neither in use nor in `savedImageIds`. Run it inside the task queue. */
  deleteUnusedFiles(savedImageIds: Set<string>): Promise<void>;
}

export function createImageStore(
  { database, history }: ActionDependencies,
  fileSystem: FileSystem,
  enqueueTask: EnqueueTask,
): ImageStore {
  const { images, menus, snapshots } = database.tables;
  const directory = `${fileSystem.documentsDirectory}/${IMAGE_DIRECTORY}`;
  const retainedLists = new Set<string[]>();

  function getImagePath(imageId: string): string {
    return `${fileSystem.documentsDirectory}/${getImageLocalPath(imageId)}`;
  }

  function retainImages(imageIds: string[]): () => void {
    const retainedList = [...imageIds];
    retainedLists.add(retainedList);
    return () => void retainedLists.delete(retainedList);
  }

  function findUsedImageIds(): Set<string> {
    const publishedMenus = snapshots.listRows().map(snapshot => snapshot.payload.menu);
    const menuImageIds = [...menus.listRows(), ...publishedMenus, ...history.listStates()].flatMap(
      listImageIds,
    );
    return new Set([...menuImageIds, ...[...retainedLists].flat()]);
  }

  async function copyUnlessStored(sourcePath: string, imageId: string): Promise<void> {
    const path = getImagePath(imageId);
    if (await isFileIntact(fileSystem, path, imageId)) return;

    const temporaryPath = `${directory}/image.tmp`;
    await fileSystem.createDirectory(directory);
    await fileSystem.deletePath(temporaryPath);
    await fileSystem.copyFile(sourcePath, temporaryPath);
    await fileSystem.deletePath(path);
    await fileSystem.moveFile(temporaryPath, path);
  }

  // The queue keeps a copy from overlapping the deletion of the same file.
  function copyImageFile(sourcePath: string, imageId: string): Promise<void> {
    return enqueueTask(() => copyUnlessStored(sourcePath, imageId));
  }

  async function addImage(
    { path, width, height }: JpegFile,
    attachImage: (imageId: string) => void,
  ): Promise<void> {
    const id = await fileSystem.hashFile(path);
    const bytes = (await fileSystem.getFileSize(path)) ?? 0;
    const image = v.parse(imageSchema, {
      id,
      sha256: id,
      localPath: getImageLocalPath(id),
      width,
      height,
      bytes,
    });
    const releaseImage = retainImages([id]);
    try {
      await copyImageFile(path, id);
      database.runTransaction(() => images.setRow(image));
      attachImage(id);
    } finally {
      releaseImage();
    }
  }

  return {
    actions: { getImagePath, retainImages, addImage, copyImageFile },
    deleteUnusedRows() {
      const usedImageIds = findUsedImageIds();
      const unusedImages = images.listRows().filter(image => !usedImageIds.has(image.id));
      database.runTransaction(() => unusedImages.forEach(image => images.deleteRow(image.id)));
    },
    async deleteUnusedFiles(savedImageIds) {
      await fileSystem.createDirectory(directory);
      const fileNames = await fileSystem.listDirectory(directory);
      const retainedPaths = new Set([...savedImageIds, ...findUsedImageIds()].map(getImagePath));
      for (const path of fileNames.map(fileName => `${directory}/${fileName}`)) {
        if (!retainedPaths.has(path)) await fileSystem.deletePath(path);
      }
    },
  };
}
