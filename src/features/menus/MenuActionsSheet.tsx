import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MenuDocument } from '../../domain/menuDocument';
import { useLibrary } from '../../store/LibraryContext';
import { ActionTile } from '../../ui/ActionTile';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SHADOW, SPACING } from '../../ui/tokens';
import { announceMessage } from '../../ui/useAnnouncement';
import { useSheet } from '../../ui/useSheet';
import { MenuMetadata } from './MenuMetadata';
import { MenuPicture } from './MenuPicture';

const THUMBNAIL_WIDTH = 112;

interface MenuActionsSheetProps {
  menu: MenuDocument;
  /** Called after `onClose`. */
  onShowSheet(kind: 'rename' | 'export' | 'delete'): void;
  onClose(): void;
}

export function MenuActionsSheet({ menu, onShowSheet, onClose }: MenuActionsSheetProps): ReactElement {
  const styles = useStyles();
  const library = useLibrary();
  const { sheetRef, closeSheet } = useSheet();

  function duplicateMenu(): void {
    const copyId = library.duplicateMenu(menu.id);
    announceMessage(`Added ${library.getMenu(copyId)?.name}.`);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      title={`Actions for ${menu.name}`}
      hasHeader={false}
      footer={<Button label="Cancel" variant="plain" onPress={closeSheet} />}
      onClose={onClose}
    >
      <View style={styles.header}>
        <MenuPicture menu={menu} width={THUMBNAIL_WIDTH} hasShadow />
        <View style={styles.titles}>
          <Text role="heading" variant="title2" numberOfLines={2}>
            {menu.name}
          </Text>
          <MenuMetadata menu={menu} />
        </View>
      </View>
      <View style={styles.tiles}>
        <ActionTile icon={Copy} label="Duplicate" onPress={() => closeSheet(duplicateMenu)} />
        <ActionTile icon={Pencil} label="Rename" onPress={() => closeSheet(() => onShowSheet('rename'))} />
        <ActionTile icon={Share} label="Export" onPress={() => closeSheet(() => onShowSheet('export'))} />
      </View>
      <Button
        icon={Trash2}
        label="Delete menu"
        variant="plainDestructive"
        style={styles.deleteButton}
        onPress={() => closeSheet(() => onShowSheet('delete'))}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.padding,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.control,
  },
  titles: { flex: 1 },
  tiles: { flexDirection: 'row', gap: SPACING.control },
  deleteButton: { borderRadius: RADIUS.group, backgroundColor: colors.surface, boxShadow: SHADOW.group },
}));
