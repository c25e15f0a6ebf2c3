import { createObservable, type Observable } from '../../services/createObservable';
import type { Library } from '../../store/Library';
import { importPhoto, type PhotoServices } from './importPhoto';
import type { PhotoFailureReason } from './PhotoError';

type PhotoImportState =
  | { status: 'idle' | 'picking' | 'permissionDenied' }
  | { status: 'processing'; progress: number }
  | { status: 'failed'; reason: PhotoFailureReason; retryImport: () => void };

export interface PhotoImporter extends Observable<PhotoImportState> {
  /** Ignored while another import is pending: a second launch would orphan the picker's first promise. */
  startImport(attachImage: (imageId: string) => void): void;
  dismissFailure(): void;
}

export function createPhotoImporter(services: PhotoServices, library: Library): PhotoImporter {
  const { getValue, setValue, subscribe } = createObservable<PhotoImportState>({ status: 'idle' });

  async function runImport(attachImage: (imageId: string) => void): Promise<void> {
    setValue({ status: 'picking' });
    const result = await importPhoto(services, {
      storeJpeg: file => library.addImage(file, attachImage),
      onProgress: progress => setValue({ status: 'processing', progress }),
    });
    if (result.status === 'failed') setValue({ ...result, retryImport: () => startImport(attachImage) });
    else setValue({ status: result.status === 'permissionDenied' ? 'permissionDenied' : 'idle' });
  }

  function startImport(attachImage: (imageId: string) => void): void {
    const { status } = getValue();
    if (status !== 'picking' && status !== 'processing') void runImport(attachImage);
  }

  return { getValue, subscribe, startImport, dismissFailure: () => setValue({ status: 'idle' }) };
}
