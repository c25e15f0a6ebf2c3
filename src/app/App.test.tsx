import { act, render, screen } from '@testing-library/react-native';
import { openLibraryWithMenu, openTestLibrary } from '../../test/factories/library';
import { createMenuDraft } from '../../test/factories/menus';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { pressButton, pressControl } from '../../test/pressControl';
import { createTestApp, flushUpdates } from '../../test/renderApp';
import { Text } from '../ui/Text';
import { App } from './App';
import { ErrorBoundary } from './ErrorBoundary';

const SAVE_DIRECTORY = '/documents/library';

async function launchApp(services) {
  render(<App services={services} />);
  await flushUpdates();
}

async function createServicesWithSaveFile(text) {
  const services = createFakeServices();
  await services.fileSystem.createDirectory(SAVE_DIRECTORY);
  await services.fileSystem.writeText(`${SAVE_DIRECTORY}/library-1.json`, text);
  return services;
}

describe('startup', () => {
  test('a fresh install opens on the Menus tab', async () => {
    await launchApp(createFakeServices());

    expect(screen.getByRole('tab', { name: 'Menus', selected: true })).toBeOnTheScreen();
  });

  test('loading the last good copy tells the owner', async () => {
    const { services, library } = await openLibraryWithMenu();
    await library.closeLibrary();
    await services.fileSystem.writeText(`${SAVE_DIRECTORY}/library-9.json`, '{"trunc');

    await launchApp(services);

    expect(screen.getByRole('heading', { name: 'Opened the last good copy' })).toBeOnTheScreen();
  });

  test('a library from a newer version asks for an update', async () => {
    await launchApp(await createServicesWithSaveFile('{"formatVersion":999}'));

    expect(screen.getByRole('heading', { name: 'Update Menu Board' })).toBeOnTheScreen();
  });

  test('Try again opens a library that has become readable', async () => {
    const { services, library } = await openLibraryWithMenu();
    await library.closeLibrary();
    const readText = jest.spyOn(services.fileSystem, 'readText').mockRejectedValue(new Error('EIO'));
    await launchApp(services);
    readText.mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Menus' })).toBeOnTheScreen();
  });

  test('an unreadable library is not replaced before the confirmation', async () => {
    await launchApp(await createServicesWithSaveFile('{"trunc'));

    await pressButton('Start with an empty library');

    expect(screen.queryByRole('tab', { name: 'Menus' })).toBeNull();
  });

  test('a confirmed empty start opens the app without the recovery dialog', async () => {
    await launchApp(await createServicesWithSaveFile('{"trunc'));

    await pressButton('Start with an empty library');
    await pressButton('Start empty');

    expect(screen.getByRole('tab', { name: 'Menus' })).toBeOnTheScreen();
    expect(screen.queryByText('Opened the last good copy')).toBeNull();
  });
});

describe('a failed save', () => {
  async function renderWithFailedSave() {
    const app = await createTestApp();
    const writeText = jest.spyOn(app.services.fileSystem, 'writeText').mockRejectedValue(new Error('ENOSPC'));
    app.library.updateSettings({ currency: 'EUR' });
    await app.library.flushChanges();
    await app.renderRoute('MenuList');
    return writeText;
  }

  test.each(['Menus', 'Screens', 'Settings'])('is shown on the %s tab', async name => {
    await renderWithFailedSave();

    await pressControl('tab', name);

    expect(screen.getByText('Changes aren’t saved yet')).toBeOnTheScreen();
  });

  test('is cleared by a successful retry', async () => {
    const writeText = await renderWithFailedSave();
    writeText.mockRestore();

    await pressButton('Retry saving');

    expect(screen.queryByText('Changes aren’t saved yet')).toBeNull();
  });
});

describe('a render error', () => {
  async function renderFailingComponent() {
    const app = await createTestApp();
    const fault = { isActive: true };
    function FailingComponent() {
      if (fault.isActive) throw new Error('Render failed');
      return <Text>Recovered</Text>;
    }
    app.library.createMenu(createMenuDraft());
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await app.renderElement(
      <ErrorBoundary>
        <FailingComponent />
      </ErrorBoundary>,
    );
    consoleError.mockRestore();
    return { app, fault };
  }

  test('saves pending edits at once', async () => {
    const { app } = await renderFailingComponent();

    const reopenedLibrary = await act(() => openTestLibrary(app.services));

    expect(reopenedLibrary.listMenus().map(menu => menu.name)).toEqual(['Dinner']);
  });

  test('offers a way back to the app', async () => {
    const { fault } = await renderFailingComponent();
    fault.isActive = false;

    await pressButton('Back to my menus');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
