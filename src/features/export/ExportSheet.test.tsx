import { fireEvent, screen } from '@testing-library/react-native';
import { createMenuDraft } from '../../../test/factories/menus';
import { pressButton } from '../../../test/pressControl';
import { createTestApp } from '../../../test/renderApp';
import { hasJpegSignature } from '../../domain/image';
import { ExportSheet } from './ExportSheet';

const TWO_PAGES = [
  { title: 'Mains', items: [{ name: 'Steak', priceCents: 2450 }] },
  { title: '', items: [] },
  { title: 'Puddings', items: [{ name: 'Crumble', priceCents: 700 }] },
];

async function renderExportSheet(draftOverrides = {}) {
  const app = await createTestApp();
  const menu = app.library.getMenu(app.library.createMenu(createMenuDraft(draftOverrides)));
  const onClose = jest.fn();
  await app.renderElement(<ExportSheet menu={menu} onClose={onClose} />);
  return { ...app.services, advanceTime: app.advanceTime, onClose };
}

test('the spreadsheet is shared as a CSV file named after the menu', async () => {
  const { shareSheet, fileSystem } = await renderExportSheet({ name: 'Lunch / Dinner' });

  await pressButton(/^Spreadsheet/);

  expect(shareSheet.shareFiles).toHaveBeenCalledWith(['/cache/export/Lunch-Dinner.csv'], 'text/csv');
  expect(await fileSystem.readText('/cache/export/Lunch-Dinner.csv')).toContain('Steak');
});

test('each slide with content is shared as a numbered JPEG', async () => {
  const { shareSheet, fileSystem, advanceTime } = await renderExportSheet({ pages: TWO_PAGES });

  await pressButton(/^Pictures/);
  await advanceTime(1000);

  const expectedPaths = ['/cache/export/Dinner-01.jpg', '/cache/export/Dinner-02.jpg'];
  expect(shareSheet.shareFiles).toHaveBeenCalledWith(expectedPaths, 'image/jpeg');
  expect(hasJpegSignature(await fileSystem.readBytes(expectedPaths[1]))).toBe(true);
});

test('progress is shown while the slides are drawn', async () => {
  await renderExportSheet({ pages: TWO_PAGES });

  await pressButton(/^Pictures/);

  expect(screen.getByText('Drawing slide 1 of 2')).toBeOnTheScreen();
});

test('Stop returns to the choice and shares nothing', async () => {
  const { shareSheet, advanceTime } = await renderExportSheet();
  await pressButton(/^Pictures/);

  await pressButton('Stop');
  await advanceTime(1000);

  expect(shareSheet.shareFiles).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: /^Pictures/ })).toBeOnTheScreen();
});

test('closing the sheet stops the export before the sheet is unmounted', async () => {
  const { shareSheet, advanceTime } = await renderExportSheet();
  await pressButton(/^Pictures/);

  await pressButton('Close');
  await advanceTime(1000);

  expect(shareSheet.shareFiles).not.toHaveBeenCalled();
});

test('a double tap shares once', async () => {
  const { shareSheet } = await renderExportSheet();

  fireEvent.press(screen.getByRole('button', { name: /^Spreadsheet/ }));
  await pressButton(/^Spreadsheet/);

  expect(shareSheet.shareFiles).toHaveBeenCalledTimes(1);
});

test('an export deletes the files of the previous one', async () => {
  const { fileSystem } = await renderExportSheet();
  await fileSystem.createDirectory('/cache/export');
  await fileSystem.writeText('/cache/export/Lunch.csv', 'Soup');

  await pressButton(/^Spreadsheet/);

  expect(await fileSystem.listDirectory('/cache/export')).toEqual(['Dinner.csv']);
});

test('the sheet closes after sharing', async () => {
  const { onClose } = await renderExportSheet();

  await pressButton(/^Spreadsheet/);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the sheet stays open when sharing is cancelled', async () => {
  const { shareSheet, onClose } = await renderExportSheet();
  shareSheet.shareFiles.mockResolvedValue('cancelled');

  await pressButton(/^Spreadsheet/);

  expect(onClose).not.toHaveBeenCalled();
});

test('a failed write is explained', async () => {
  const { fileSystem } = await renderExportSheet();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(fileSystem, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton(/^Spreadsheet/);

  expect(screen.getByRole('alert')).toHaveTextContent(/free some space/);
});

test('a failed share is explained', async () => {
  const { shareSheet } = await renderExportSheet();
  shareSheet.shareFiles.mockRejectedValue(new Error('No activity found'));

  await pressButton(/^Spreadsheet/);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);
});

test('an empty menu has nothing to export', async () => {
  await renderExportSheet({ pages: [] });

  expect(screen.getByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
});
