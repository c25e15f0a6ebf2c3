import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

/** Copies every file under `sourceDirectory` into the phone's documents directory. */
export async function uploadDocuments(page: Page, sourceDirectory: string): Promise<void> {
  const entries = await readdir(sourceDirectory, { recursive: true, withFileTypes: true });
  for (const entry of entries.filter(candidate => candidate.isFile())) {
    const directory = path.relative(sourceDirectory, entry.parentPath).replaceAll(path.sep, '/');
    const base64 = await readFile(path.join(entry.parentPath, entry.name), 'base64');
    await page.evaluate(
      async file => {
        const { fileSystem } = window.previewPhone.services;
        const parentPath = `${fileSystem.documentsDirectory}/${file.directory}`;
        const response = await fetch(`data:;base64,${file.base64}`);
        await fileSystem.createDirectory(parentPath);
        await fileSystem.writeBytes(
          `${parentPath}/${file.name}`,
          new Uint8Array(await response.arrayBuffer()),
        );
      },
      { directory, name: entry.name, base64 },
    );
  }
}

/** Copies the text files of one directory in the phone's documents to the same relative path under `destinationRoot`. */
export async function downloadTextDocuments(
  page: Page,
  directory: string,
  destinationRoot: string,
): Promise<void> {
  const files = await page.evaluate(async relativePath => {
    const { fileSystem } = window.previewPhone.services;
    const parentPath = `${fileSystem.documentsDirectory}/${relativePath}`;
    const names = await fileSystem.listDirectory(parentPath).catch(() => []);
    // The running app can delete a file between the listing and the read.
    const reads = await Promise.allSettled(
      names.map(async name => ({ name, text: await fileSystem.readText(`${parentPath}/${name}`) })),
    );
    return reads.flatMap(read => (read.status === 'fulfilled' ? [read.value] : []));
  }, directory);
  await mkdir(path.join(destinationRoot, directory), { recursive: true });
  for (const { name, text } of files) await writeFile(path.join(destinationRoot, directory, name), text);
}
