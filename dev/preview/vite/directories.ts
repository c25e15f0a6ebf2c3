import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/preview');

/** Holds the production build. */
export const SITE_DIRECTORY = path.join(CACHE_DIRECTORY, 'site');
