import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';
import { dependencies } from '../../../package.json';

/** Babel changes only a module that has a worklet directive, or that uses a worklet library or its hooks. */
const WORKLET_PATTERN =
  /['"](worklet|react-native-(reanimated|gesture-handler))['"]|use(Animated|DerivedValue)/;

async function transformWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }]],
  });
  return result?.code ?? code;
}

/** Runs the worklets Babel plugin, the slowest step of a build, with its results cached in `cacheDirectory`. */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// }, code: WORKLET_PATTERN },
      async handler(code, id) {
        const cacheKey = createHash('sha256').update(
          [dependencies['react-native-worklets'], process.env.NODE_ENV, id, code].join('\0'),
        );
        const cachePath = path.join(cacheDirectory, cacheKey.digest('hex'));
        if (!existsSync(cachePath)) {
          writeFileSync(`${cachePath}.${process.pid}`, await transformWorklets(code, id));
          renameSync(`${cachePath}.${process.pid}`, cachePath);
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
