import type { ShareSheet } from '../../../src/services/ShareSheet';
import { browserFileSystem } from './browserFileSystem';
import { downloadFile } from './downloadFile';

export const browserShareSheet: ShareSheet = {
  async shareFiles(paths, mimeType) {
    const outsidePath = paths.find(path => !path.startsWith(`${browserFileSystem.cacheDirectory}/`));
    if (outsidePath) throw new Error(`paths must lie in the cache directory, received ${outsidePath}`);
    for (const path of paths) await downloadFile(path, mimeType);
    return 'shared';
  },
};
