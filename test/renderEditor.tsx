import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createMenuDraft } from './factories/menus';
import { createFakeServices, DEVICE_LOCALE } from './fakes/fakeServices';
import { createSharpImageCompressor } from './fakes/createSharpImageCompressor';
import { createTestApp } from './renderApp';

export const MAINS = {
  title: 'Mains',
  items: [
    { name: 'Steak', priceCents: 2450 },
    { name: 'Pie', priceCents: 1400 },
    { name: 'Soup', priceCents: 600 },
  ],
};
export const DESSERTS = { title: 'Desserts', items: [{ name: 'Tart', priceCents: 700 }] };

export function createItems(count, description = '') {
  return Array.from({ length: count }, (_, index) => ({ name: `Dish ${index + 1}`, description }));
}

/** Opens the editor on "Dinner". `arrange` runs before the first render. */
export async function renderEditor({
  pages = [MAINS, DESSERTS],
  deviceLocale = {},
  arrange = undefined,
} = {}) {
  const services = createFakeServices();
  services.imageCompressor = createSharpImageCompressor(services.fileSystem);
  services.localization.getDeviceLocale.mockReturnValue({ ...DEVICE_LOCALE, ...deviceLocale });
  const app = await createTestApp(services);
  const menuId = app.library.createMenu(createMenuDraft({ pages }));
  await arrange?.({ ...app, menuId });
  await app.renderRoute('MenuEditor', { menuId });

  const getMenu = () => app.library.getMenu(menuId);
  return {
    ...app,
    menuId,
    getMenu,
    getItem: (index = 0) => getMenu().pages[0].items[index],
    listItemNames: (pageIndex = 0) => getMenu().pages[pageIndex].items.map(item => item.name),
    listPageTitles: () => getMenu().pages.map(page => page.title),
  };
}

/** Replaces the field's text with one more character of `text` at a time. */
export function typeText(label, text) {
  Array.from(text).forEach((_character, index, characters) =>
    fireEvent.changeText(screen.getByLabelText(label), characters.slice(0, index + 1).join('')),
  );
}

export function blurField(label) {
  fireEvent(screen.getByLabelText(label), 'blur');
}

/** Returns the board's label, which lists the page, the style and the items of the shown slide. */
export function getPreviewLabel() {
  return screen.getAllByRole('img', { name: /^Preview of/ }).at(-1).props['aria-label'];
}

/** Defines a test that exists in the Android project only. */
export function defineAndroidTest(name, runTest) {
  if (Platform.OS === 'android') test(name, runTest);
}

export function pressAndroidBack() {
  return act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));
}
