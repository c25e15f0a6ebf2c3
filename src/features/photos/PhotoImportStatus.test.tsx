import { screen } from '@testing-library/react-native';
import { createHeicBytes, createJpeg } from '../../../test/factories/photos';
import { pressButton, pressControl } from '../../../test/pressControl';
import { flushUpdates } from '../../../test/renderApp';
import { getPreviewLabel, renderEditor, typeText } from '../../../test/renderEditor';

const PICKED_PATH = '/cache/picked.jpg';

/** The compressor returns its input, so that the import needs no real time. */
function providePhoto({ services }, bytes) {
  services.imageCompressor.compressImage.mockImplementation(async path => path);
  services.photoPicker.pickPhoto.mockImplementation(async () => {
    await services.fileSystem.writeBytes(PICKED_PATH, bytes);
    return { status: 'picked', path: PICKED_PATH };
  });
}

/** Returns the function that lets the pending compression finish. */
function deferCompression({ services }) {
  let resolveCompression;
  services.imageCompressor.compressImage.mockReturnValue(
    new Promise(resolve => (resolveCompression = resolve)),
  );
  return () => {
    resolveCompression(PICKED_PATH);
    return flushUpdates();
  };
}

describe('a background photo', () => {
  let app;
  const getBackgroundId = (pageIndex = 0) => app.getMenu().pages[pageIndex].backgroundImageId;

  beforeEach(async () => {
    app = await renderEditor();
    providePhoto(app, await createJpeg());
    await pressButton(/^Page settings/);
  });

  test('is stored and selected', async () => {
    await pressButton('Choose background photo');

    expect(app.library.getImage(getBackgroundId())).toMatchObject({ width: 400, height: 300 });
    expect(screen.getByRole('radio', { name: 'Background 1' })).toBeChecked();
  });

  test('can be chosen again after None', async () => {
    await pressButton('Choose background photo');
    const imageId = getBackgroundId();
    await pressControl('radio', 'No background');

    await pressControl('radio', 'Background 1');

    expect(getBackgroundId()).toBe(imageId);
  });

  test('shows progress while it is compressed', async () => {
    deferCompression(app);

    await pressButton('Choose background photo');

    expect(screen.getByRole('progressbar', { name: 'Adding photo…' })).toBeOnTheScreen();
  });

  test('reaches its own page after the owner has moved on', async () => {
    const finishCompression = deferCompression(app);
    await pressButton('Choose background photo');
    await pressButton('Done');
    await pressControl('tab', 'Desserts');

    await finishCompression();

    expect([getBackgroundId(0), getBackgroundId(1)]).toEqual([expect.any(String), null]);
  });

  test('a double tap opens one picker', async () => {
    app.services.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));

    await pressButton('Choose background photo');
    await pressButton('Choose background photo');

    expect(app.services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
  });

  test('cancelling changes nothing', async () => {
    app.services.photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

    await pressButton('Choose background photo');

    expect(app.getMenu().version).toBe(1);
  });

  test('a denied permission leads to the phone’s settings', async () => {
    app.services.photoPicker.pickPhoto.mockResolvedValue({ status: 'permissionDenied' });
    await pressButton('Choose background photo');

    await pressButton('Open phone settings');

    expect(app.services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('a full disk gets its message', async () => {
    app.services.fileSystem.getFreeByteCount = async () => 0;

    await pressButton('Choose background photo');

    expect(screen.getByRole('heading', { name: 'Your phone is out of space' })).toBeOnTheScreen();
  });

  test('after a refused file the owner can choose another', async () => {
    const jpegBytes = await createJpeg();
    providePhoto(app, createHeicBytes());
    await pressButton('Choose background photo');
    providePhoto(app, jpegBytes);

    await pressButton('Choose another photo');

    expect(getBackgroundId()).toEqual(expect.any(String));
  });
});

describe('a dish photo', () => {
  async function renderWithFullScreenSteak() {
    const app = await renderEditor();
    providePhoto(app, await createJpeg());
    await pressButton(/^Steak/);
    await pressButton('Add photo');
    await pressControl('switch', 'Full screen');
    return app;
  }

  test('is needed for Full screen', async () => {
    await renderEditor();
    await pressButton(/^Steak/);

    expect(screen.getByRole('switch', { name: 'Full screen, needs a photo' })).toBeDisabled();
  });

  test('with Full screen on, the preview shows the item’s own slide', async () => {
    await renderWithFullScreenSteak();

    expect(getPreviewLabel()).toBe('Preview of Mains in Woodgrain, Steak £24.50');
  });

  test('the page settings show the page’s list in place of the full-screen slide', async () => {
    await renderWithFullScreenSteak();
    await pressButton('Done');

    await pressButton(/^Page settings/);

    expect(getPreviewLabel()).toContain('Pie £14.00');
  });

  test('Full screen on a new item takes the flag from the page’s other item', async () => {
    const { getMenu } = await renderWithFullScreenSteak();
    await pressButton('Add next item');
    await pressButton('Add photo');
    await pressControl('switch', 'Full screen');

    typeText('Item name', 'Fish');

    expect(getMenu().pages[0].items.filter(item => item.fullScreen)).toMatchObject([{ name: 'Fish' }]);
  });

  test('removing it turns Full screen off', async () => {
    const { getItem } = await renderWithFullScreenSteak();

    await pressButton('Change photo');
    await pressButton('Remove photo');

    expect(getItem()).toMatchObject({ imageId: null, fullScreen: false });
  });

  test('that finishes after its form was reopened shows in that form', async () => {
    const app = await renderEditor();
    providePhoto(app, await createJpeg());
    const finishCompression = deferCompression(app);
    await pressButton(/^Steak/);
    await pressButton('Add photo');
    await pressButton('Done');
    await pressButton(/^Steak/);

    await finishCompression();

    expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });

  test('survives a save while its item has no name', async () => {
    const app = await renderEditor();
    providePhoto(app, await createJpeg());
    await pressButton('Add item');
    await pressButton('Add photo');
    await app.advanceTime(500);

    typeText('Item name', 'Fish');

    expect(app.services.fileSystem.files.has(app.library.getImagePath(app.getItem(3).imageId))).toBe(true);
  });
});
