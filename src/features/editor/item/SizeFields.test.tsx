import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakePlayers } from '../../../../test/fakes/createFakePlayers';
import { pressButton } from '../../../../test/pressControl';
import { renderEditor, typeText } from '../../../../test/renderEditor';

const SIZES = [
  { label: 'Small', priceCents: 350 },
  { label: 'Medium', priceCents: 380 },
  { label: 'Large', priceCents: 410 },
];
const COFFEE = {
  title: 'Coffee',
  items: [
    { name: 'Latte', sizes: SIZES },
    { name: 'Mocha', priceCents: 400 },
  ],
};

test('sizes keep their order and pairs after save, duplicate and publish', async () => {
  const { library, network, services, menuId } = await renderEditor();
  const tv = createFakePlayers(services).addPlayer();
  await pressButton(/^Steak/);
  await pressButton('Add sizes');

  for (const index of [2, 0, 1]) {
    typeText(`Size ${index + 1} name`, SIZES[index].label);
    typeText(`Size ${index + 1} price`, String(SIZES[index].priceCents / 100));
  }
  await act(async () => {
    tv.saveTo(library);
    await network.publishMenu(library.duplicateMenu(menuId), [tv.id]);
  });

  expect(tv.payload.menu.pages[0].items[0].sizes).toMatchObject(SIZES);
});

test('adding sizes moves the price to the first size and stores no suggested label without a price', async () => {
  const { getItem } = await renderEditor();
  await pressButton(/^Steak/);

  await pressButton('Add sizes');

  expect(getItem()).toMatchObject({ priceCents: null, sizes: [{ label: 'Small', priceCents: 2450 }] });
});

test('the suggested labels are those that the page already uses', async () => {
  await renderEditor({ pages: [COFFEE] });
  await pressButton(/^Mocha/);

  await pressButton('Add sizes');

  expect(screen.getByLabelText('Size 2 name')).toHaveDisplayValue('Medium');
});

test('clearing a label and its price removes that size, and the others stay in their fields', async () => {
  const { getItem } = await renderEditor({ pages: [COFFEE] });
  await pressButton(/^Latte/);

  fireEvent.changeText(screen.getByLabelText('Size 2 name'), '');
  fireEvent.changeText(screen.getByLabelText('Size 2 price'), '');

  expect(getItem().sizes).toEqual([SIZES[0], SIZES[2]]);
  expect(screen.getByLabelText('Size 3 name')).toHaveDisplayValue('Large');
});

test('a suggested label that is restored after invalid text is not stored without a price', async () => {
  const { getItem } = await renderEditor();
  await pressButton(/^Steak/);
  await pressButton('Add sizes');

  typeText('Size 3 name', 'Extra large plate');

  expect(getItem().sizes).toEqual([{ label: 'Small', priceCents: 2450 }]);
});

test('removing sizes keeps the first price', async () => {
  const { getItem } = await renderEditor({ pages: [COFFEE] });
  await pressButton(/^Latte/);

  await pressButton('Remove sizes');

  expect(getItem()).toMatchObject({ priceCents: 350, sizes: [] });
});

test('an invalid size price gets its message and is not stored', async () => {
  const { getItem } = await renderEditor({ pages: [COFFEE] });
  await pressButton(/^Latte/);

  typeText('Size 3 price', '4.2.0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a price like 4.10, or leave it empty.');
  expect(getItem().sizes).toEqual(SIZES);
});
