import { loadWithNativeModules, PLATFORMS } from '../../../test/native/loadWithNativeModules';

function loadShareSheet(platform, success = true) {
  const open = jest.fn(async () => ({ success }));
  const { nativeShareSheet } = loadWithNativeModules(
    platform,
    () => ({ RNShare: { open, getConstants: () => ({}), isBase64File: async () => false } }),
    () => require('./nativeShareSheet'),
  );
  return { shareSheet: nativeShareSheet, open };
}

describe.each(PLATFORMS)('on %s', platform => {
  test.each([
    [true, 'shared'],
    [false, 'cancelled'],
  ])('success %s is %s', async (success, expectedResult) => {
    const { shareSheet } = loadShareSheet(platform, success);

    expect(await shareSheet.shareFiles(['/cache/a.csv'], 'text/csv')).toBe(expectedResult);
  });

  test('several files are shared as file URIs', async () => {
    const { shareSheet, open } = loadShareSheet(platform);

    await shareSheet.shareFiles(['/cache/Dinner 1.png', '/cache/Dinner 2.png'], 'image/png');

    expect(open.mock.lastCall[0]).toMatchObject({
      urls: ['file:///cache/Dinner%201.png', 'file:///cache/Dinner%202.png'],
      type: 'image/png',
    });
  });
});

test('on Android, one file is sent with the single-file intent', async () => {
  const { shareSheet, open } = loadShareSheet('android');

  await shareSheet.shareFiles(['/cache/a.csv'], 'text/csv');

  expect(open).toHaveBeenCalledWith({ url: 'file:///cache/a.csv', type: 'text/csv', failOnCancel: false });
});
