import path from 'node:path';

const FORBIDDEN_PATH_PATTERN = /^(dev|test|scripts)\/|(^|\/)node_modules\/(react-native-web|react-dom)\//;

/** Returns the project-relative paths of the `sourcePaths` that must not reach a phone. */
export function findForbiddenSources(sourcePaths: string[], projectDirectory: string): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectDirectory, path.resolve(projectDirectory, sourcePath)))
    .map(relativePath => relativePath.replaceAll(path.sep, '/'))
    .filter(relativePath => FORBIDDEN_PATH_PATTERN.test(relativePath));
}
