import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import { useLibrary } from '../../store/LibraryContext';
import { ActionTile } from '../../ui/ActionTile';
import { Dialog } from '../../ui/Dialog';
import { RenameSheet } from '../../ui/RenameSheet';
import { SPACING } from '../../ui/tokens';
import { announceMessage } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { ScreenThumbnail } from '../publish/ScreenThumbnail';
import type { ScreenStatus } from '../status/ScreenStatus';
import { getScreenNameError } from './screenText';

const DIALOG_PICTURE_WIDTH = 200;

interface ScreenActionsProps {
  screen: ScreenStatus;
  isIdentifying: boolean;
  onIdentify: () => void;
}

export function ScreenActions({ screen, isIdentifying, onIdentify }: ScreenActionsProps): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const network = usePlayerNetwork();
  const { isLargeText } = useLayout();
  const [openSheet, setOpenSheet] = useState<'rename' | 'forget' | null>(null);
  const playingNote = screen.publishedMenu ? ` The TV keeps playing ${screen.publishedMenu.name}.` : '';

  function forgetScreen(): void {
    navigation.goBack();
    library.forgetScreen(screen.id);
    announceMessage(`Removed ${screen.name} from this phone.`);
  }

  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      <ActionTile
        icon={Pencil}
        label="Rename"
        subtitle={screen.name}
        onPress={() => setOpenSheet('rename')}
        isRow={isLargeText}
      />
      <ActionTile
        icon={Lightbulb}
        label="Identify"
        subtitle={isIdentifying ? 'Connecting…' : 'Flash its name'}
        onPress={onIdentify}
        isRow={isLargeText}
      />
      <ActionTile
        icon={CircleMinus}
        label="Forget"
        subtitle="Take off the list"
        isDestructive
        onPress={() => setOpenSheet('forget')}
        isRow={isLargeText}
      />
      {openSheet === 'rename' && (
        <RenameSheet
          title="Rename screen"
          initialName={screen.name}
          getNameError={getScreenNameError}
          onSave={name => network.renameScreen(screen.id, name)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'forget' && (
        <Dialog
          picture={<ScreenThumbnail screen={screen} width={DIALOG_PICTURE_WIDTH} />}
          title={`Forget ${screen.name}?`}
          message={`It’s removed from this phone.${playingNote}`}
          action={{ label: 'Forget screen', variant: 'destructive', onPress: forgetScreen }}
          cancelLabel={`Keep ${screen.name}`}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.control },
  row: { flexDirection: 'row' },
});
