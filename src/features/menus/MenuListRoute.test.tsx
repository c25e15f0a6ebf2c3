import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createNewScreen } from '../../../test/factories/library';
import { createMenuDraft } from '../../../test/factories/menus';
import { createFakePlayers } from '../../../test/fakes/createFakePlayers';
import { pressButton } from '../../../test/pressControl';
import { createTestApp, pressBackInSheet } from '../../../test/renderApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

const addMenu = (name, overrides = {}) => app.library.createMenu(createMenuDraft({ name, ...overrides }));

function assignToScreen(menuId, name) {
  app.library.addScreen(createNewScreen({ id: name, name }));
  app.library.updateScreen(name, { assignedMenuId: menuId });
}

async function publishToScreens(menuId, names) {
  const { addPlayer } = createFakePlayers(app.services);
  const tvs = names.map(name => addPlayer({ name }));
  tvs.forEach(tv => tv.saveTo(app.library));
  await app.network.publishMenu(
    menuId,
    tvs.map(tv => tv.id),
  );
}

async function chooseAction(menuName, actionName) {
  await app.renderRoute('MenuList');
  await pressButton(`More actions for ${menuName}`);
  await pressButton(actionName);
}

const listCardLabels = () =>
  screen.getAllByRole('button', { name: /^Edit / }).map(card => card.props.accessibilityLabel);
const listStoredNames = () => app.library.listMenus().map(menu => menu.name);

describe('an empty library', () => {
  test('says that there are no menus', async () => {
    await app.renderRoute('MenuList');

    expect(screen.getByRole('heading', { name: 'No menus yet' })).toBeOnTheScreen();
  });

  test.each([
    ['Create a menu', 'Blank'],
    ['Paste or import one', 'Paste or import'],
  ])('"%s" opens the new menu sheet on "%s"', async (buttonName, modeName) => {
    await app.renderRoute('MenuList');

    await pressButton(buttonName);

    expect(screen.getByRole('radio', { name: modeName })).toBeChecked();
  });
});

describe('the cards', () => {
  test('are ordered by last edit', async () => {
    const dinnerId = addMenu('Dinner');
    addMenu('Lunch');
    addMenu('Brunch');
    await app.advanceTime(1000);
    app.library.renameMenu(dinnerId, 'Supper');

    await app.renderRoute('MenuList');

    expect(listCardLabels()).toEqual(['Edit Supper', 'Edit Brunch', 'Edit Lunch']);
  });

  test('show the page count and the time of the last edit', async () => {
    addMenu('Dinner');
    await app.advanceTime(5 * 60_000);

    await app.renderRoute('MenuList');

    expect(screen.getByText('1 page · Edited 5 min ago')).toBeOnTheScreen();
  });

  test('name the first live screen and count the others', async () => {
    await publishToScreens(addMenu('Dinner'), ['Front Bar', 'Window', 'Patio']);

    await app.renderRoute('MenuList');

    expect(screen.getByText('Live on Front Bar')).toBeOnTheScreen();
    expect(screen.getByText('+2')).toBeOnTheScreen();
  });

  test('do not call a menu live before it is published', async () => {
    assignToScreen(addMenu('Dinner'), 'Front Bar');

    await app.renderRoute('MenuList');

    expect(screen.getByText('Assigned to Front Bar')).toBeOnTheScreen();
  });

  test('show the badge once a published menu changes', async () => {
    const menuId = addMenu('Dinner');
    await publishToScreens(menuId, ['Front Bar']);
    await app.renderRoute('MenuList');
    expect(screen.queryByText('Out of date')).toBeNull();

    await act(async () => app.library.renameMenu(menuId, 'Supper'));

    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });

  test('of 100 menus are mounted only near the viewport', async () => {
    for (let number = 1; number <= 100; number++) addMenu(`Menu ${number}`);

    await app.renderRoute('MenuList');

    expect(listCardLabels().length).toBeLessThan(10);
  });
});

describe('the actions', () => {
  test('the thumbnail opens the editor', async () => {
    addMenu('Dinner');
    await app.renderRoute('MenuList');

    await pressButton('Edit Dinner');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('Publish offers the assigned screen', async () => {
    await publishToScreens(addMenu('Dinner'), ['Front Bar']);
    await app.renderRoute('MenuList');

    await pressButton('Publish Dinner');

    expect(screen.getByRole('checkbox', { name: /^Front Bar/ })).toBeChecked();
  });

  test('Duplicate puts a copy first', async () => {
    addMenu('Dinner');

    await chooseAction('Dinner', 'Duplicate');

    expect(listCardLabels()).toEqual(['Edit Dinner copy', 'Edit Dinner']);
  });

  test('Rename stores the new name', async () => {
    addMenu('Dinner');
    await chooseAction('Dinner', 'Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), ' Supper ');
    await pressButton('Save');

    expect(listStoredNames()).toEqual(['Supper']);
  });

  test.each([
    ['brunch', 'You already have a menu called brunch.'],
    ['W'.repeat(41), 'Keep the name to 40 characters.'],
    [' ', 'Give this menu a name.'],
  ])('Rename refuses "%s"', async (name, expectedMessage) => {
    addMenu('Brunch');
    addMenu('Dinner');
    await chooseAction('Dinner', 'Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(listStoredNames()).toEqual(['Brunch', 'Dinner']);
  });

  test('Back closes the sheet', async () => {
    addMenu('Dinner');
    await app.renderRoute('MenuList');
    await pressButton('More actions for Dinner');

    await pressBackInSheet();

    expect(screen.queryByLabelText('Actions for Dinner')).toBeNull();
  });
});

describe('deleting', () => {
  test('when refused leads to the assigned screen', async () => {
    assignToScreen(addMenu('Dinner'), 'Front Bar');
    await chooseAction('Dinner', 'Delete menu');

    await pressButton('Change Front Bar’s menu');

    expect(screen.getByRole('heading', { name: /^Front Bar/ })).toBeOnTheScreen();
  });

  test('says what will be removed', async () => {
    addMenu('Dinner');

    await chooseAction('Dinner', 'Delete menu');

    expect(screen.getByText(/^Its 1 page and 1 item will be removed/)).toBeOnTheScreen();
  });

  test('removes the menu after confirmation', async () => {
    addMenu('Dinner');
    await chooseAction('Dinner', 'Delete menu');

    await pressButton('Delete menu');

    expect(listStoredNames()).toEqual([]);
  });

  test('can be cancelled', async () => {
    addMenu('Dinner');
    await chooseAction('Dinner', 'Delete menu');

    await pressButton('Keep Dinner');

    expect(listStoredNames()).toEqual(['Dinner']);
  });

  test('is refused with every assigned screen named', async () => {
    const menuId = addMenu('Dinner');
    assignToScreen(menuId, 'Front Bar');
    assignToScreen(menuId, 'Window');

    await chooseAction('Dinner', 'Delete menu');

    const dialog = within(screen.getByLabelText('Can’t delete Dinner yet'));
    expect(
      dialog.getByText('It’s assigned to Front Bar and Window. Give those screens another menu first.'),
    ).toBeOnTheScreen();
    expect(dialog.queryByRole('button', { name: 'Delete menu' })).toBeNull();
  });
});
