import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../pressControl';

export function enterMenuText(text) {
  fireEvent.changeText(screen.getByLabelText('Menu text'), text);
}

export async function reviewMenuText(text) {
  enterMenuText(text);
  await pressButton(/^Review/);
}

/** Returns text with `pageCount` headings and one item under each. */
export function createSectionsText(pageCount) {
  return Array.from(
    { length: pageCount },
    (_, index) => `## Part ${String.fromCharCode(65 + index)}\nTea 2`,
  ).join('\n');
}
