import { loadWithNativeModules, PLATFORMS } from '../../../test/native/loadWithNativeModules';

const MAX_BYTE_COUNT = 1000;
const CANCELLATION = { code: 'OPERATION_CANCELED' };

describe.each(PLATFORMS)('on %s', platform => {
  const uri = platform === 'ios' ? 'file:///tmp/Inbox/Menu.csv' : 'content://downloads/7';
  let documentPicker;
  let nativeModule;

  beforeEach(() => {
    nativeModule = {
      pick: jest.fn(async () => [{ uri, name: 'Menu.csv', size: MAX_BYTE_COUNT, type: 'text/csv' }]),
      keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///cache/1/document' }]),
      saveDocument: jest.fn(async () => ({ uri })),
      writeDocuments: jest.fn(async () => [{ uri, error: null }]),
    };
    documentPicker = loadWithNativeModules(
      platform,
      () => ({ RNDocumentPicker: nativeModule }),
      () => require('./nativeDocumentPicker'),
    ).nativeDocumentPicker;
  });

  test('a picked file is a local copy with its original name', async () => {
    expect(await documentPicker.pickDocument(MAX_BYTE_COUNT)).toEqual({
      status: 'picked',
      path: '/cache/1/document',
      fileName: 'Menu.csv',
    });
  });

  test('a file over the limit is not copied', async () => {
    expect(await documentPicker.pickDocument(MAX_BYTE_COUNT - 1)).toEqual({ status: 'tooLarge' });
    expect(nativeModule.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('a file of unknown size is copied', async () => {
    nativeModule.pick.mockResolvedValue([{ uri, name: null, size: null }]);

    expect((await documentPicker.pickDocument(1)).status).toBe('picked');
  });

  test.each([
    [CANCELLATION, 'cancelled'],
    [{ code: 'NULL_PRESENTER' }, 'failed'],
  ])('the pick error %j is %s', async (error, status) => {
    nativeModule.pick.mockRejectedValue(error);

    expect(await documentPicker.pickDocument(MAX_BYTE_COUNT)).toEqual({ status });
  });

  test('a failed copy is reported', async () => {
    nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

    expect(await documentPicker.pickDocument(MAX_BYTE_COUNT)).toEqual({ status: 'failed' });
  });

  test('saving offers the file under its own name', async () => {
    const openDialog = platform === 'ios' ? nativeModule.writeDocuments : nativeModule.saveDocument;

    expect(await documentPicker.saveDocument('/cache/My backup.zip', 'application/zip')).toBe('saved');
    expect(openDialog.mock.lastCall[0]).toMatchObject({
      sourceUris: ['file:///cache/My%20backup.zip'],
      fileName: 'My backup.zip',
    });
  });

  test('a dismissed save dialog is cancelled', async () => {
    nativeModule.writeDocuments.mockRejectedValue(CANCELLATION);

    expect(await documentPicker.saveDocument('/cache/a.zip', 'application/zip')).toBe('cancelled');
  });

  test('a save that resolves with an error has failed', async () => {
    nativeModule.writeDocuments.mockResolvedValue([{ uri, error: 'No data was copied' }]);

    expect(await documentPicker.saveDocument('/cache/a.zip', 'application/zip')).toBe('failed');
  });
});
