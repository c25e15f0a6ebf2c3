import { nativeClipboard } from './nativeClipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: async () => 'Latte 3.50' }));

test('the text comes from the system clipboard', async () => {
  expect(await nativeClipboard.readText()).toBe('Latte 3.50');
});
