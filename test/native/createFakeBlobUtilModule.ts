import { createHash } from 'node:crypto';

const FREE_BYTE_COUNT = 5_000_000_000;

function decodeUtf8(bytes, platform) {
  const text = bytes.toString('utf8');
  return platform === 'ios' && !Buffer.from(text).equals(bytes) ? undefined : text;
}

/** The file methods of react-native-blob-util's native module, as each platform's source implements them. */
export function createFakeBlobUtilModule(platform) {
  const files = new Map();
  const directories = new Set(['/documents', '/cache']);
  const hasPath = path => files.has(path) || directories.has(path);

  function readFile(path) {
    if (!files.has(path)) throw new Error(`No such file '${path}'`);
    return files.get(path);
  }

  return {
    files,
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    cancelRequest: jest.fn(),
    enableProgressReport: jest.fn(),
    enableUploadProgressReport: jest.fn(),
    getConstants: () => ({ DocumentDir: '/documents', CacheDir: '/cache' }),
    readFile: async (path, encoding) =>
      encoding === 'utf8' ? decodeUtf8(readFile(path), platform) : readFile(path).toString('base64'),
    async writeFile(path, encoding, data, _shouldTransform, shouldAppend) {
      const bytes = Buffer.from(data, encoding);
      files.set(path, shouldAppend ? Buffer.concat([readFile(path), bytes]) : bytes);
    },
    slice: jest.fn(async (path, slicePath, start, end) => {
      files.set(slicePath, readFile(path).subarray(start, end));
    }),
    hash: async (path, algorithm) => createHash(algorithm).update(readFile(path)).digest('hex'),
    ls: async directory =>
      [...files.keys()]
        .filter(path => path.startsWith(directory))
        .map(path => path.slice(directory.length + 1)),
    async mkdir(path) {
      if (hasPath(path)) throw new Error(`'${path}' already exists`);
      directories.add(path);
    },
    exists: (path, callback) => callback(hasPath(path), directories.has(path)),
    stat: (path, callback) =>
      files.has(path) ? callback(null, { size: String(files.get(path).length) }) : callback('failed to stat'),
    unlink: jest.fn((path, callback) =>
      files.delete(path) || platform === 'ios' ? callback(null) : callback(`Failed to delete '${path}'`),
    ),
    cp(path, destinationPath, callback) {
      files.set(destinationPath, readFile(path));
      callback();
    },
    mv(path, destinationPath, callback) {
      files.set(destinationPath, readFile(path));
      files.delete(path);
      callback();
    },
    df: callback =>
      callback(
        null,
        platform === 'ios' ? { free: FREE_BYTE_COUNT } : { internal_free: String(FREE_BYTE_COUNT) },
      ),
  };
}
