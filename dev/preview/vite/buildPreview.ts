import { createHash } from 'node:crypto';
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createViteConfig } from './createViteConfig';
import { PROJECT_DIRECTORY, SITE_DIRECTORY } from './directories';

const INPUT_DIRECTORIES = ['src', 'dev', 'assets'];

function hashInputs(): string {
  const sourcePaths = INPUT_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
      .map(entry => path.join(entry.parentPath, entry.name)),
  );
  const hash = createHash('sha256');
  for (const inputPath of [...sourcePaths, path.join(PROJECT_DIRECTORY, 'package-lock.json')]) {
    hash.update(`${inputPath} ${statSync(inputPath).mtimeMs}\n`);
  }
  return hash.digest('hex');
}

/** Makes a production build of the preview, unless no input has changed since the last. Returns its directory. */
export async function buildPreview(): Promise<string> {
  const stampPath = path.join(SITE_DIRECTORY, `${hashInputs()}.stamp`);
  if (!existsSync(stampPath)) {
    const { build } = await import('vite');
    await build(await createViteConfig());
    writeFileSync(stampPath, '');
  }
  return SITE_DIRECTORY;
}
