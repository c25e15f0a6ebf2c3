import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/preview/vite/directories';
import { findForbiddenSources } from './findForbiddenSources';

type PhonePlatform = 'ios' | 'android';

const BYTES_PER_MEGABYTE = 1e6;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Uses the flags of React Native's release builds, which also strip the debug information into a source map. */
function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) throw new Error(`hermesc has no build for platform "${process.platform}"`);
  const hermescPath = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', relativePath);
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

/** Builds and checks a release bundle in `output/bundles`. Returns the size of its bytecode in megabytes. */
export function buildPhoneBundle(platform: PhonePlatform): number {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'output/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = findForbiddenSources(sources, PROJECT_DIRECTORY);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code:\n${forbiddenSources.join('\n')}`);
  }

  compileBytecode(bundlePath, bytecodePath);
  return statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
}
