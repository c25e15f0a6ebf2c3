import SystemClipboard from '@react-native-clipboard/clipboard';
import { nativeClipboard } from './nativeClipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));

test('the text comes from the system clipboard', async () => {
  SystemClipboard.getString.mockResolvedValue('Latte 3.50');

  expect(await nativeClipboard.readText()).toBe('Latte 3.50');
});

test('a picture on the Android clipboard gives no text', async () => {
  SystemClipboard.getString.mockResolvedValue('null');

  expect(await nativeClipboard.readText()).toBe('');
});
