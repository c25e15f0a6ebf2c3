import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { ListGroup } from '../../ui/ListGroup';
import { RouteContainer } from '../../ui/RouteContainer';
import { TabHeader } from '../../ui/TabHeader';
import { useColors } from '../../ui/theme';
import { NetworkBanner } from '../publish/NetworkBanner';
import { useNetworkStatus } from '../status/useNetworkStatus';
import { useScreenStatuses } from '../status/useScreenStatuses';
import { EmptyScreenList } from './EmptyScreenList';
import { NewTvRow } from './NewTvRow';
import { ScreenListHeader } from './ScreenListHeader';
import { ScreenRow } from './ScreenRow';
import { SetupSheet, type SetupStep } from './SetupSheet';
import { useDiscovery } from './useDiscovery';

export function ScreenListRoute(): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const screens = useScreenStatuses();
  const newTvs = screens.filter(screen => !screen.isSaved);
  const savedScreens = screens.filter(screen => screen.isSaved);
  const { isAvailable, isAccessDenied, isScanning } = useNetworkStatus();
  const { isRefreshing, refreshScreens } = useDiscovery(newTvs.length);
  const [setupStep, setSetupStep] = useState<SetupStep | null>(null);

  const isEmpty = screens.length === 0;
  const openAddressSheet = (): void => setSetupStep({ kind: 'address' });
  const openScreen = (screenId: string): void => navigation.navigate('ScreenDetail', { screenId });

  return (
    <RouteContainer
      hasTabBar
      header={
        isEmpty ? (
          <TabHeader title="Screens" />
        ) : (
          <ScreenListHeader isScanning={isScanning} onAddByAddress={openAddressSheet} />
        )
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.textSecondary}
          onRefresh={refreshScreens}
        />
      }
    >
      <NetworkBanner
        wifiMessage={
          isEmpty
            ? 'Join the same Wi-Fi as your TV to find it.'
            : 'Your TVs keep playing. Join their Wi-Fi to check on them or publish.'
        }
      />
      {isEmpty && (
        <EmptyScreenList
          isScanning={isScanning}
          hasBanner={!isAvailable || isAccessDenied}
          onScan={refreshScreens}
          onAddByAddress={openAddressSheet}
        />
      )}
      {newTvs.length > 0 && (
        <ListGroup>
          {newTvs.map(screen => (
            <NewTvRow
              key={screen.id}
              screen={screen}
              onSetUp={() => setSetupStep({ kind: 'name', screenId: screen.id })}
            />
          ))}
        </ListGroup>
      )}
      {savedScreens.map(screen => (
        <ScreenRow key={screen.id} screen={screen} onPress={() => openScreen(screen.id)} />
      ))}
      {setupStep && <SetupSheet step={setupStep} onStepChange={setSetupStep} />}
    </RouteContainer>
  );
}
