export interface ShareSheet {
  /** `paths` must lie in the cache directory, the only one that Android exposes. Rejects on failure. */
  shareFiles(paths: string[], mimeType: string): Promise<'shared' | 'cancelled'>;
}
