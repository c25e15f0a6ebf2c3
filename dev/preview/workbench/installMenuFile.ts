import { createUniqueMenuName } from '../../../src/domain/menuName';
import { openLibrary } from '../../../src/store/openLibrary';
import { parseMenuFile } from '../../parseMenuFile';
import { device } from '../device';
import { createPreviewServices } from '../services/createPreviewServices';

/** Adds the file's menu to the stopped app's library, and gives the phone the file's locale and currency. */
export async function installMenuFile(text: string): Promise<void> {
  const { name, locale, currency, pages } = parseMenuFile(text);
  const result = await openLibrary(createPreviewServices());
  if (result.status !== 'ready') throw new Error(`The library cannot be opened: ${result.status}`);

  const { library } = result;
  const styleId = library.getSettings().defaultStyleId;
  library.createMenu({ name: createUniqueMenuName(name, library.listOtherMenuNames()), styleId, pages });
  await library.closeLibrary();
  if (library.getSaveStatus() !== 'saved') throw new Error('The library cannot be saved');
  device.updateState({ deviceLocale: { ...device.getState().deviceLocale, locale, currency } });
}
