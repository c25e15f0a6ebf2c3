import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services/Services';
import { ServicesContext } from '../services/ServicesContext';
import { useColors } from '../ui/theme';

interface DeviceProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Everything that the interface primitives need, available before the library has loaded. */
export function DeviceProviders({ services, children }: DeviceProvidersProps): ReactElement {
  const colors = useColors();
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>{children}</KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
