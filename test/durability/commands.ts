import fc from 'fast-check';
import { createUniqueMenuName } from '../../src/domain/menuName';
import { addTestImage } from '../factories/library';
import { createMenuDraft } from '../factories/menus';

/** The owner's actions. `menu` and `item` are the ones that the command's `seed` selects. */
const COMMANDS = {
  createMenu: ({ library }) =>
    library.createMenu(createMenuDraft({ name: createUniqueMenuName('Menu', library.listOtherMenuNames()) })),
  duplicateMenu: ({ library, menu }) => library.duplicateMenu(menu.id),
  deleteMenu: ({ library, menu }) => library.listMenus().length > 1 && library.deleteMenu(menu.id),
  addItem: ({ library, menu, seed }) =>
    library.addItems(menu.id, menu.pages[0].id, [{ name: `Item ${seed}` }]),
  changePrice: ({ library, menu, item, seed }) => library.updateItem(menu.id, item?.id, { priceCents: seed }),
  deleteItem: ({ library, menu, item }) => library.deleteItem(menu.id, item?.id),
  removePhoto: ({ library, menu }) =>
    library.updatePage(menu.id, menu.pages[0].id, { backgroundImageId: null }),
  setPhoto: ({ library, services, menu, seed }) =>
    addTestImage(library, services.fileSystem, seed, backgroundImageId =>
      library.updatePage(menu.id, menu.pages[0].id, { backgroundImageId }),
    ).catch(error => expect(error.message).toMatch(/^Injected|killed$/)),
  undoEdit: ({ library, menu }) => library.undoEdit(menu.id),
  redoEdit: ({ library, menu }) => library.redoEdit(menu.id),
  publishMenu: ({ network, menu, player }) => network.publishMenu(menu.id, [player.id]),
};

const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMANDS), 'setPhoto', 'setPhoto', 'undoEdit'),
  seed: fc.nat(5),
  // One delay is shorter than the autosave's, so some commands share a save.
  delayMs: fc.constantFrom(100, 600, 600),
});

export const commandsArbitrary = fc.array(commandArbitrary, { minLength: 12, maxLength: 16 });

export async function runCommand({ name, seed, delayMs }, context) {
  const menus = context.library.listMenus();
  const menu = menus[seed % menus.length];
  const { items } = menu.pages[0];
  await COMMANDS[name]({ ...context, menu, item: items[seed % items.length], seed });
  await context.services.clock.advanceTime(delayMs);
}
