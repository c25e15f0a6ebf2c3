import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { BackupRoute } from '../features/backup/BackupRoute';
import { MenuEditorRoute } from '../features/editor/MenuEditorRoute';
import { GROW_DURATION_MS } from '../features/menus/GrowFromThumbnail';
import type { StackParams } from '../features/routes';
import { ScheduleRoute } from '../features/schedule/ScheduleRoute';
import { ScreenDetailRoute } from '../features/screens/ScreenDetailRoute';
import { AboutRoute } from '../features/settings/AboutRoute';
import { LicenseListRoute } from '../features/settings/LicenseListRoute';
import { LicenseRoute } from '../features/settings/LicenseRoute';
import { PrivacyRoute } from '../features/settings/PrivacyRoute';
import { TvSetupRoute } from '../features/settings/TvSetupRoute';
import { useColors } from '../ui/theme';
import { DURATION_MS } from '../ui/tokens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const REDUCED_MOTION_TRANSITION = {
  animation: 'fade',
  animationDuration: DURATION_MS.reducedMotion,
} as const;
const THUMBNAIL_TRANSITION = { animation: 'fade', animationDuration: GROW_DURATION_MS } as const;

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...(isMotionReduced && REDUCED_MOTION_TRANSITION) }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ScreenDetail" component={ScreenDetailRoute} />
        <Stack.Screen name="Schedule" component={ScheduleRoute} />
        <Stack.Screen
          name="MenuEditor"
          component={MenuEditorRoute}
          options={({ route }) => ({
            // From iOS 26, a swipe anywhere goes back by default, and would take the swipe to the previous slide.
            fullScreenGestureEnabled: false,
            ...(route.params.thumbnailFrame && !isMotionReduced && THUMBNAIL_TRANSITION),
          })}
        />
        <Stack.Screen name="Backup" component={BackupRoute} />
        <Stack.Screen name="About" component={AboutRoute} />
        <Stack.Screen name="TvSetup" component={TvSetupRoute} />
        <Stack.Screen name="Privacy" component={PrivacyRoute} />
        <Stack.Screen name="LicenseList" component={LicenseListRoute} />
        <Stack.Screen name="License" component={LicenseRoute} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
