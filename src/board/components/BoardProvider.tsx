import { loadData, Skia, type SkData } from '@shopify/react-native-skia';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { getImageLocalPath } from '../../domain/image';
import type { FileSystem } from '../../services/FileSystem';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { BUNDLED_ASSETS, type AssetName } from '../assets/bundledAssets';
import { BoardEngine } from '../engine/BoardEngine';
import { createIdleQueue } from '../thumbnails/createIdleQueue';
import { createThumbnailCache } from '../thumbnails/createThumbnailCache';
import { BoardContext, type BoardRuntime } from './BoardContext';

async function loadBundledAsset(asset: AssetName): Promise<SkData> {
  const data = await loadData(BUNDLED_ASSETS[asset], loaded => loaded);
  if (!data) throw new Error(`Could not load bundled asset "${asset}"`);
  return data;
}

async function loadStoredPhoto(fileSystem: FileSystem, imageId: string): Promise<SkData | null> {
  const path = `${fileSystem.documentsDirectory}/${getImageLocalPath(imageId)}`;
  // On Android, fromURI never settles for a missing file.
  if (!(await fileSystem.getFileSize(path))) return null;
  return Skia.Data.fromURI(await fileSystem.getFileUri(path));
}

function createBoardRuntime({ fallbackFonts, fileSystem, clock }: Services): BoardRuntime {
  const engine = new BoardEngine({
    skia: Skia,
    fallbackFonts,
    loadAsset: loadBundledAsset,
    loadPhoto: imageId => loadStoredPhoto(fileSystem, imageId),
  });
  const idleQueue = createIdleQueue(clock);
  return { engine, idleQueue, thumbnails: createThumbnailCache(engine, fileSystem, idleQueue) };
}

/** Shares one engine among the boards below it. Nothing loads until a board needs it. */
export function BoardProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const runtime = useMemo(() => createBoardRuntime(services), [services]);
  return <BoardContext value={runtime}>{children}</BoardContext>;
}
