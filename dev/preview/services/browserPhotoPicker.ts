import type { PhotoPicker } from '../../../src/services/PhotoPicker';
import { device } from '../device';
import { writeTemporaryFile } from './browserFileSystem';
import { chooseFile } from './chooseFile';
import { scaleImage } from './scaleImage';

const RESIZE_QUALITY = 0.9;

/** As on a phone, a PNG stays a PNG, and a photo that needs no scaling keeps its bytes and metadata. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(maxDimension) {
    if (!device.getState().isPhotoAccessAllowed) return { status: 'permissionDenied' };
    const file = await chooseFile('image/*');
    if (!file) return { status: 'cancelled' };
    try {
      const { canvas, isScaled } = await scaleImage(file, maxDimension);
      const type = file.type === 'image/png' ? file.type : 'image/jpeg';
      const content = isScaled ? await canvas.convertToBlob({ type, quality: RESIZE_QUALITY }) : file;
      const path = await writeTemporaryFile(content);
      return { status: 'picked', path };
    } catch {
      return { status: 'failed' };
    }
  },
};
