import { readBlob } from './browserFileSystem';

/** Chromium drops downloads past the tenth in one second. */
const DOWNLOAD_INTERVAL_MS = 150;

export async function downloadFile(path: string, mimeType: string): Promise<void> {
  // The copy in memory outlives the file, which the caller may delete before the download starts.
  const content = new Blob([await (await readBlob(path)).arrayBuffer()], { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
}
