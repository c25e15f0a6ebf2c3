import Share from 'react-native-share';
import type { ShareSheet } from '../ShareSheet';
import { convertPathToUri } from './fileUri';

export const nativeShareSheet: ShareSheet = {
  async shareFiles(paths, mimeType) {
    const urls = paths.map(convertPathToUri);
    // Android sends `urls` as ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
    const files = urls.length === 1 ? { url: urls[0] } : { urls };
    const { success } = await Share.open({ ...files, type: mimeType, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
};
