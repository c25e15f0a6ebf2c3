import { createNewScreen, openLibraryWithMenu, openTestLibrary } from '../../test/factories/library';
import { createMenuDraft } from '../../test/factories/menus';

test('a blank menu has one page with the default seconds', async () => {
  const library = await openTestLibrary();
  library.updateSettings({ defaultDwellSeconds: 40 });

  const menuId = library.createMenu(createMenuDraft({ pages: [] }));

  expect(library.getMenu(menuId).pages).toMatchObject([{ title: '', items: [], dwellSeconds: 40 }]);
});

test('a name that another menu has is refused', async () => {
  const { library } = await openLibraryWithMenu();

  expect(() => library.createMenu(createMenuDraft({ name: 'DINNER' }))).toThrow('duplicate');
});

test('a duplicate keeps sizes in their order', async () => {
  const { library, menuId, itemId } = await openLibraryWithMenu();
  const sizes = ['Small', 'Medium', 'Large'].map((label, index) => ({ label, priceCents: 300 + index }));
  library.updateItem(menuId, itemId, { sizes });

  const copy = library.getMenu(library.duplicateMenu(menuId));

  expect(copy.pages[0].items[0].sizes).toEqual(sizes);
});

test('a duplicate has its own item ids', async () => {
  const { library, menuId, itemId } = await openLibraryWithMenu();

  const copy = library.getMenu(library.duplicateMenu(menuId));

  expect(copy.pages[0].items[0].id).not.toBe(itemId);
});

test('deleting an assigned menu is refused with its screens', async () => {
  const { library, menuId } = await openLibraryWithMenu();
  library.addScreen(createNewScreen());
  library.updateScreen('tv-1', { assignedMenuId: menuId });

  const result = library.deleteMenu(menuId);

  expect(result).toMatchObject({ status: 'assigned', screens: [{ name: 'Front Bar' }] });
  expect(library.getMenu(menuId)).toBeDefined();
});
