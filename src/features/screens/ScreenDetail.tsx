import { useNavigation } from '@react-navigation/native';
import Cast from 'lucide-react-native/icons/cast';
import { useState, type ReactElement } from 'react';
import type { PublishJob } from '../../domain/publishJob';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Snackbar } from '../../ui/Snackbar';
import { PublishSheet } from '../publish/PublishSheet';
import { OpeningHoursRow } from '../schedule/OpeningHoursRow';
import type { ScreenStatus } from '../status/ScreenStatus';
import { AssignedMenuRow } from './AssignedMenuRow';
import { AssignMenuSheet } from './AssignMenuSheet';
import { PortraitRotationField } from './PortraitRotationField';
import { ScreenActions } from './ScreenActions';
import { ScreenDetailLayout } from './ScreenDetailLayout';
import { ScreenNotices } from './ScreenNotices';
import { useIdentify } from './useIdentify';

export function ScreenDetail({ screen }: { screen: ScreenStatus }): ReactElement {
  const navigation = useNavigation();
  const { id: screenId, assignedMenu } = screen;
  const { isIdentifying, message, identifyScreen, clearMessage } = useIdentify(screen);
  const [isAssigning, setIsAssigning] = useState(false);
  const [publishRequest, setPublishRequest] = useState<Pick<PublishJob, 'menuId' | 'content'> | null>(null);
  const hasMenus = useLibraryQuery(queries => queries.listMenus().length > 0);
  const isPortrait = useLibraryQuery(
    queries => assignedMenu !== null && queries.getMenu(assignedMenu.id)?.orientation === 'portrait',
  );

  const publishMenu = (menuId: string): void => setPublishRequest({ menuId, content: 'menu' });

  function chooseMenu(): void {
    if (hasMenus) setIsAssigning(true);
    else navigation.navigate('Tabs', { screen: 'MenuList' }, { pop: true });
  }

  const footer = assignedMenu ? (
    <Button
      label="Publish now"
      variant="accent"
      icon={Cast}
      isDisabled={screen.connection === 'unknown' || !screen.isCompatible}
      onPress={() => publishMenu(assignedMenu.id)}
    />
  ) : (
    <Button label={hasMenus ? 'Choose a menu' : 'Create a menu'} onPress={chooseMenu} />
  );

  return (
    <ScreenDetailLayout
      screen={screen}
      footer={footer}
      snackbar={message && <Snackbar message={message} onDismiss={clearMessage} />}
    >
      <ScreenNotices screen={screen} onRetryPublish={setPublishRequest} />
      <ListGroup>
        <AssignedMenuRow screen={screen} onPress={chooseMenu} />
        <OpeningHoursRow screenId={screenId} onPress={() => navigation.navigate('Schedule', { screenId })} />
        {isPortrait && screen.form === 'extended' && <PortraitRotationField screenId={screenId} />}
      </ListGroup>
      <ScreenActions screen={screen} isIdentifying={isIdentifying} onIdentify={identifyScreen} />
      {isAssigning && (
        <AssignMenuSheet screenId={screenId} onPublish={publishMenu} onClose={() => setIsAssigning(false)} />
      )}
      {publishRequest && (
        <PublishSheet
          menuId={publishRequest.menuId}
          screenId={screenId}
          autoStart={publishRequest.content}
          onClose={() => setPublishRequest(null)}
        />
      )}
    </ScreenDetailLayout>
  );
}
