import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../pressControl';

export function enterMenuText(text) {
  fireEvent.changeText(screen.getByLabelText('Menu text'), text);
}

export async function reviewMenuText(text) {
  enterMenuText(text);
  await pressButton(/^Review/);
}

/** Makes the document picker return a file with `contents`, and returns the path of its temporary copy. */
export async function provideDocument({ fileSystem, documentPicker }, fileName, contents) {
  const path = `${fileSystem.cacheDirectory}/${fileName}`;
  await fileSystem.writeBytes(path, new Uint8Array(Buffer.from(contents)));
  documentPicker.pickDocument.mockResolvedValueOnce({ status: 'picked', path, fileName });
  return path;
}

/** Returns text with `pageCount` headings and one item under each. */
export function createSectionsText(pageCount) {
  return Array.from(
    { length: pageCount },
    (_, index) => `## Part ${String.fromCharCode(65 + index)}\nTea 2`,
  ).join('\n');
}
