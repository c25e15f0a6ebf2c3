import { BackupError } from './BackupError';

export interface ProgressOptions {
  signal?: AbortSignal;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

/** Processes one element at a time, so that one photo at most is in memory. */
export async function processInSequence<Element>(
  elements: Element[],
  { signal, onProgress }: ProgressOptions,
  processElement: (element: Element) => Promise<void>,
): Promise<void> {
  for (const [index, element] of elements.entries()) {
    if (signal?.aborted) break;
    await processElement(element);
    onProgress?.(index + 1, elements.length);
  }
  if (signal?.aborted) throw new BackupError('cancelled', 'signal was aborted');
}
