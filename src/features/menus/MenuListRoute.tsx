import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { RouteContainer } from '../../ui/RouteContainer';
import { TabHeader } from '../../ui/TabHeader';
import { EmptyLibrary } from './EmptyLibrary';
import { LibrarySheet, type SheetRequest } from './LibrarySheet';
import type { MenuCardProps } from './MenuCardProps';
import { MenuGrid } from './MenuGrid';
import { useRecentMenus } from './useRecentMenus';

export function MenuListRoute(): ReactElement {
  const navigation = useNavigation();
  const menus = useRecentMenus();
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const isEmpty = menus.length === 0;

  const openEditor = useCallback<MenuCardProps['onOpen']>(
    (menuId, thumbnailFrame) => navigation.navigate('MenuEditor', { menuId, thumbnailFrame }),
    [navigation],
  );
  const showMenuSheet = useCallback<MenuCardProps['onShowSheet']>(
    (kind, menu) => setSheetRequest({ kind, menu }),
    [],
  );
  const showNewMenuSheet = (): void => setSheetRequest({ kind: 'newMenu', initialMode: 'blank' });

  const header = (
    <TabHeader title="Menus">
      {!isEmpty && (
        <Button
          label="New"
          accessibilityLabel="New menu"
          icon={Plus}
          size="small"
          variant="secondary"
          onPress={showNewMenuSheet}
        />
      )}
    </TabHeader>
  );

  return (
    <>
      <RouteContainer header={header} isScrollable={isEmpty} hasTabBar>
        {isEmpty ? (
          <EmptyLibrary
            onCreate={showNewMenuSheet}
            onImport={() => setSheetRequest({ kind: 'newMenu', initialMode: 'import' })}
          />
        ) : (
          <MenuGrid menus={menus} onOpen={openEditor} onShowSheet={showMenuSheet} />
        )}
      </RouteContainer>
      {sheetRequest && (
        <LibrarySheet request={sheetRequest} onChange={setSheetRequest} onMenuCreated={openEditor} />
      )}
    </>
  );
}
