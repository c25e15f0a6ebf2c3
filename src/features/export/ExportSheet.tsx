import Images from 'lucide-react-native/icons/images';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasContent, type MenuDocument } from '../../domain/menuDocument';
import { BottomSheet } from '../../ui/BottomSheet';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/FieldError';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/tokens';
import { useSheet } from '../../ui/useSheet';
import { MenuPicture } from '../menus/MenuPicture';
import { ExportProgress } from './ExportProgress';
import { useMenuExport, type ExportState } from './useMenuExport';

const PICTURE_WIDTH = 200;

const ERROR_MESSAGES: Partial<Record<ExportState['status'], string>> = {
  writeFailed:
    'The export couldn’t be made. Your menu is safe. If this phone is full, free some space and try again.',
  shareFailed: 'The export couldn’t be shared. Try again, or choose another app.',
};

interface ExportSheetProps {
  menu: MenuDocument;
  onClose(): void;
}

export function ExportSheet({ menu, onClose }: ExportSheetProps): ReactElement {
  const { sheetRef, closeSheet } = useSheet();
  const { state, startExport, stopExport } = useMenuExport(menu, closeSheet);
  const picture = <MenuPicture menu={menu} width={PICTURE_WIDTH} hasShadow />;

  const isWriting = state.status === 'preparing' || state.status === 'drawing';

  // On iOS, a share sheet that opens while this sheet closes would be dismissed in its place.
  function stopAndClose(): void {
    stopExport();
    closeSheet();
  }

  if (!hasContent(menu)) {
    const message = `Add an item to ${menu.name} first.`;
    return (
      <Dialog
        picture={picture}
        title="Nothing to export yet"
        message={message}
        cancelLabel="OK"
        onClose={onClose}
      />
    );
  }

  return (
    <BottomSheet
      ref={sheetRef}
      title={`Export ${menu.name}`}
      onClose={onClose}
      onCloseRequest={isWriting ? stopAndClose : undefined}
    >
      <View style={styles.picture}>{picture}</View>
      {state.status === 'drawing' ? (
        <ExportProgress
          completedCount={state.completedCount}
          totalCount={state.totalCount}
          onStop={stopExport}
        />
      ) : (
        <View>
          <ListGroup>
            <ListRow
              icon={Images}
              title="Pictures"
              subtitle="One for each slide, to print or post"
              onPress={() => startExport('pictures')}
            />
            <ListRow
              icon={Table}
              title="Spreadsheet"
              subtitle="A CSV file to edit and import again"
              onPress={() => startExport('csv')}
            />
          </ListGroup>
          <FieldError message={ERROR_MESSAGES[state.status]} />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingBottom: SPACING.group },
});
