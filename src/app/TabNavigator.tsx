import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import TvMinimal from 'lucide-react-native/icons/tv-minimal';
import type { ReactElement } from 'react';
import { MenuListRoute } from '../features/menus/MenuListRoute';
import type { TabParams } from '../features/routes';
import { ScreenListRoute } from '../features/screens/ScreenListRoute';
import { SettingsRoute } from '../features/settings/SettingsRoute';
import { TabBar } from '../ui/TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'MenuList', label: 'Menus', icon: BookOpenText },
  { name: 'ScreenList', label: 'Screens', icon: TvMinimal },
  { name: 'Settings', label: 'Settings', icon: Settings2 },
];

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const tabs = TABS.map(({ name, label, icon }) => ({
    label,
    icon,
    isSelected: state.routeNames[state.index] === name,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="MenuList" component={MenuListRoute} />
      <Tab.Screen name="ScreenList" component={ScreenListRoute} />
      <Tab.Screen name="Settings" component={SettingsRoute} />
    </Tab.Navigator>
  );
}
