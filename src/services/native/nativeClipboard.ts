import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../Clipboard';

/** What the library returns on Android when the clipboard holds a picture or a file. */
const MISSING_TEXT = 'null';

export const nativeClipboard: Clipboard = {
  async readText() {
    const text = await SystemClipboard.getString();
    return text === MISSING_TEXT ? '' : text;
  },
};
