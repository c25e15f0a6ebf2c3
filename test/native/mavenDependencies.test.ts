import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { NATIVE_LIBRARIES } from '../../scripts/licenses/nativeLibraries';

const APP_BUILD_SCRIPT_PATH = 'android/app/build.gradle';
const RUNTIME_DEPENDENCY_PATTERN = /^\s*"?(?:implementation|api)"?[ (]+["']([\w.-]+):/gm;

/** Its licence is that of the npm package. */
const REACT_NATIVE_GROUP = 'com.facebook.react';

const listMatches = (path, pattern) =>
  [...readFileSync(path, 'utf8').matchAll(pattern)].map(match => match[1]);
const excludedGroups = listMatches(APP_BUILD_SCRIPT_PATH, /^\s*exclude group: "(.+?)"/gm);

function listDeclaredGroups() {
  return Object.keys(dependencies)
    .flatMap(name =>
      ['gradle', 'gradle.kts'].map(extension => `node_modules/${name}/android/build.${extension}`),
    )
    .filter(existsSync)
    .concat(APP_BUILD_SCRIPT_PATH)
    .flatMap(path => listMatches(path, RUNTIME_DEPENDENCY_PATTERN));
}

function listReactNativeGroups() {
  const catalog = readFileSync('node_modules/react-native/gradle/libs.versions.toml', 'utf8');
  const buildScriptPath = 'node_modules/react-native/ReactAndroid/build.gradle.kts';
  return listMatches(buildScriptPath, /^\s*api\(libs\.([\w.]+)\)/gm).map(
    alias => new RegExp(`^${alias} = {\\s*module = "(.+?):`, 'm').exec(catalog)[1],
  );
}

test.each([...new Set([...listDeclaredGroups(), ...listReactNativeGroups()])])(
  'the Maven group %s is credited or excluded',
  group => {
    const creditedGroups = NATIVE_LIBRARIES.flatMap(library => library.mavenGroups ?? []);
    const knownGroups = [REACT_NATIVE_GROUP, ...creditedGroups, ...excludedGroups];

    expect(knownGroups.some(knownGroup => `${group}.`.startsWith(`${knownGroup}.`))).toBe(true);
  },
);

test.each(['com.github.kaushik-naik', 'javazoom'])('the copyleft Maven group %s is excluded', group => {
  expect(excludedGroups).toContain(group);
});
