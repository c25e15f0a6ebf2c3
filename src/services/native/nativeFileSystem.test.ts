import { createFakeBlobUtilModule } from '../../../test/native/createFakeBlobUtilModule';
import { loadWithNativeModules, PLATFORMS } from '../../../test/native/loadWithNativeModules';

const PATH = '/documents/file';

function loadFileSystem(platform) {
  const nativeModule = createFakeBlobUtilModule(platform);
  const { nativeFileSystem } = loadWithNativeModules(
    platform,
    () => ({ ReactNativeBlobUtil: nativeModule }),
    () => require('./nativeFileSystem'),
  );
  return { fileSystem: nativeFileSystem, nativeModule };
}

describe.each(PLATFORMS)('on %s', platform => {
  let fileSystem;
  let nativeModule;

  beforeEach(() => {
    ({ fileSystem, nativeModule } = loadFileSystem(platform));
  });

  test('text reads back unchanged', async () => {
    await fileSystem.writeText(PATH, 'Phở 🍜');

    expect(await fileSystem.readText(PATH)).toBe('Phở 🍜');
  });

  test('appended bytes follow the written bytes', async () => {
    await fileSystem.writeBytes(PATH, Uint8Array.of(0, 255));
    await fileSystem.appendBytes(PATH, Uint8Array.of(128));

    expect([...(await fileSystem.readBytes(PATH))]).toEqual([0, 255, 128]);
  });

  test.each([
    [0, 2, [10, 11]],
    [1, 4, [11, 12, 13]],
  ])('bytes %i to %i are read', async (start, end, expectedBytes) => {
    await fileSystem.writeBytes(PATH, Uint8Array.of(10, 11, 12, 13));

    expect([...(await fileSystem.readByteRange(PATH, start, end))]).toEqual(expectedBytes);
  });

  test('reading a range leaves no temporary file', async () => {
    await fileSystem.writeText(PATH, 'abcd');

    await fileSystem.readByteRange(PATH, 1, 3);

    expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
  });

  test('a slice that a full disk cut short is an error', async () => {
    nativeModule.slice.mockImplementation(async (_path, slicePath) =>
      nativeModule.files.set(slicePath, Buffer.from('b')),
    );

    await expect(fileSystem.readByteRange(PATH, 1, 3)).rejects.toThrow('read 1 bytes');
  });

  test('a copy has the hash of its source', async () => {
    await fileSystem.writeText(PATH, 'abc');

    await fileSystem.copyFile(PATH, '/documents/copy');

    expect(await fileSystem.hashFile('/documents/copy')).toMatch(/^ba7816bf8f01cfea/);
  });

  test('a moved file exists under its new name only', async () => {
    await fileSystem.writeText(PATH, 'abc');

    await fileSystem.moveFile(PATH, '/documents/moved');

    expect(await fileSystem.listDirectory(fileSystem.documentsDirectory)).toEqual(['moved']);
  });

  test('deleting a missing path resolves', async () => {
    await expect(fileSystem.deletePath(PATH)).resolves.toBeUndefined();
  });

  test('a failed deletion rejects', async () => {
    await fileSystem.writeText(PATH, 'abc');
    nativeModule.unlink.mockImplementation((_path, callback) => callback('Permission denied'));

    await expect(fileSystem.deletePath(PATH)).rejects.toThrow('Permission denied');
  });

  test('creating a directory that exists resolves', async () => {
    await expect(fileSystem.createDirectory('/documents')).resolves.toBeUndefined();
  });

  test('creating a directory over a file rejects', async () => {
    await fileSystem.writeText(PATH, 'abc');

    await expect(fileSystem.createDirectory(PATH)).rejects.toThrow('already exists');
  });

  test('the size of a file is a number', async () => {
    await fileSystem.writeText(PATH, 'abc');

    expect(await fileSystem.getFileSize(PATH)).toBe(3);
  });

  test('the size of a missing file is null', async () => {
    expect(await fileSystem.getFileSize(PATH)).toBeNull();
  });

  test('a file has a file: URI', async () => {
    await fileSystem.writeText(PATH, 'abc');

    expect(await fileSystem.getFileUri(PATH)).toBe('file:///documents/file');
  });

  test('a missing file has no URI', async () => {
    await expect(fileSystem.getFileUri(PATH)).rejects.toThrow('No such file');
  });

  test('free space is a number', async () => {
    expect(await fileSystem.getFreeByteCount()).toBe(5_000_000_000);
  });
});

test('on iOS, text that is not UTF-8 is an error', async () => {
  const { fileSystem } = loadFileSystem('ios');
  await fileSystem.writeBytes(PATH, Uint8Array.of(0xff));

  await expect(fileSystem.readText(PATH)).rejects.toThrow('as utf8');
});
