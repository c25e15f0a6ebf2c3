import { createFakeBlobUtilModule } from '../../../test/native/createFakeBlobUtilModule';
import { loadWithNativeModules, PLATFORMS } from '../../../test/native/loadWithNativeModules';

const PICKED_PATH = '/cache/rn_image_picker_lib_temp_picked.jpg';
const PICKED_ASSET = { uri: `file://${PICKED_PATH}`, width: 1440, height: 1920 };

function loadPhotoPicker(platform, response, createdPaths = []) {
  const { files, ...blobUtil } = createFakeBlobUtilModule(platform);
  const launchImageLibrary = jest.fn((_options, callback) => {
    createdPaths.forEach(path => files.set(path, Buffer.from('photo')));
    callback(response);
  });
  const { nativePhotoPicker } = loadWithNativeModules(
    platform,
    () => ({ ReactNativeBlobUtil: blobUtil, ImagePicker: { launchImageLibrary } }),
    () => require('./nativePhotoPicker'),
  );
  return { photoPicker: nativePhotoPicker, launchImageLibrary, files };
}

describe.each(PLATFORMS)('on %s', platform => {
  test.each([
    [{ assets: [PICKED_ASSET] }, { status: 'picked', path: PICKED_PATH }],
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ errorCode: 'permission' }, { status: 'permissionDenied' }],
    [{ errorCode: 'others' }, { status: 'failed' }],
    [{ assets: [{ ...PICKED_ASSET, width: 0, height: 0 }] }, { status: 'failed' }],
  ])('the response %j is %j', async (response, expectedResult) => {
    const { photoPicker } = loadPhotoPicker(platform, response);

    expect(await photoPicker.pickPhoto(1920)).toEqual(expectedResult);
  });

  test('the picker scales and encodes one photo, with no option that needs a permission', async () => {
    const { photoPicker, launchImageLibrary } = loadPhotoPicker(platform, { didCancel: true });

    await photoPicker.pickPhoto(1920);

    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: 1920,
      maxHeight: 1920,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
      includeExtra: false,
    });
  });
});

test('on Android, the extra copy of the photo is deleted', async () => {
  const createdPaths = ['/cache/rn_image_picker_lib_temp_original.jpg', PICKED_PATH];
  const { photoPicker, files } = loadPhotoPicker('android', { assets: [PICKED_ASSET] }, createdPaths);

  await photoPicker.pickPhoto(1920);

  expect([...files.keys()]).toEqual([PICKED_PATH]);
});

test('on Android, the file of an earlier pick is kept', async () => {
  const { photoPicker, files } = loadPhotoPicker('android', { didCancel: true });
  files.set(PICKED_PATH, Buffer.from('photo'));

  await photoPicker.pickPhoto(1920);

  expect(files.has(PICKED_PATH)).toBe(true);
});
