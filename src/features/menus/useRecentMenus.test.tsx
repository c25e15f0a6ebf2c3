import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createMenuDraft } from '../../../test/factories/menus';
import { createTestApp } from '../../../test/renderApp';
import { MenuListRoute } from './MenuListRoute';

const Stack = createNativeStackNavigator();

async function renderLibraryUnderAnotherRoute() {
  const app = await createTestApp();
  const menuId = app.library.createMenu(createMenuDraft());
  const onRender = jest.fn();
  let navigation;
  await app.renderElement(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MenuList">
        {props => {
          navigation = props.navigation;
          return (
            <Profiler id="library" onRender={onRender}>
              <MenuListRoute />
            </Profiler>
          );
        }}
      </Stack.Screen>
      <Stack.Screen name="Other">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );
  await act(async () => navigation.navigate('Other'));
  onRender.mockClear();
  return { library: app.library, menuId, onRender, navigation };
}

test('an edit does not render the library while another route has focus', async () => {
  const { library, menuId, onRender } = await renderLibraryUnderAnotherRoute();
  const [item] = library.getMenu(menuId).pages[0].items;

  await act(async () => library.updateItem(menuId, item.id, { name: 'Steak pie' }));

  expect(onRender).not.toHaveBeenCalled();
});

test('the library shows the edits when it regains focus', async () => {
  const { library, menuId, navigation } = await renderLibraryUnderAnotherRoute();
  await act(async () => library.renameMenu(menuId, 'Supper'));

  await act(async () => navigation.popToTop());

  expect(screen.getByRole('button', { name: 'Edit Supper' })).toBeOnTheScreen();
});
