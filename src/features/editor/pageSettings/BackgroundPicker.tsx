import ImagePlus from 'lucide-react-native/icons/image-plus';
import { memo, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useLibraryQuery } from '../../../store/useLibraryQuery';
import { Icon } from '../../../ui/Icon';
import { RadioOption } from '../../../ui/RadioOption';
import { SectionLabel } from '../../../ui/SectionLabel';
import { SelectionRing } from '../../../ui/SelectionRing';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { OUTLINE_WIDTH, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { StoredPhoto } from '../../photos/StoredPhoto';
import { useEditorSession } from '../EditorSessionContext';
import type { UpdatePage } from './UpdatePage';

const TILE_WIDTH = 78;
const TILE_HEIGHT = 60;
const TILE_RADIUS = 12;

interface BackgroundPickerProps {
  imageId: string | null;
  updatePage: UpdatePage;
}

/** Returns the menu's backgrounds. One that goes out of use stays listed, so the owner can go back to it. */
function useBackgroundChoices(menuId: string): string[] {
  const [listedIds, setListedIds] = useState<string[]>([]);
  const choiceIds = useLibraryQuery(queries => {
    const usedIds = queries.getMenu(menuId)?.pages.flatMap(page => page.backgroundImageId ?? []) ?? [];
    return [...new Set([...listedIds, ...usedIds])].filter(imageId => queries.getImage(imageId));
  });
  const newIds = choiceIds.filter(imageId => !listedIds.includes(imageId));
  if (newIds.length > 0) setListedIds([...newIds, ...listedIds]);
  return choiceIds;
}

export const BackgroundPicker = memo(function BackgroundPicker({
  imageId,
  updatePage,
}: BackgroundPickerProps): ReactElement {
  const styles = useStyles();
  const { menuId, photoImporter } = useEditorSession();
  const choiceIds = useBackgroundChoices(menuId);

  function choosePhoto(): void {
    Keyboard.dismiss();
    photoImporter.startImport(backgroundImageId => updatePage({ backgroundImageId }));
  }

  function renderChoice(choiceId: string | null, label: string, content: ReactElement): ReactElement {
    return (
      <RadioOption
        key={choiceId}
        accessibilityLabel={label}
        isSelected={choiceId === imageId}
        onPress={() => updatePage({ backgroundImageId: choiceId })}
      >
        {content}
        {choiceId === imageId && <SelectionRing radius={TILE_RADIUS} />}
      </RadioOption>
    );
  }

  return (
    <View>
      <SectionLabel>Background photo</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        <Touchable
          role="button"
          aria-label="Choose background photo"
          onPress={choosePhoto}
          style={[styles.tile, styles.chooseTile]}
        >
          <Icon icon={ImagePlus} />
          <Text variant="label">Choose</Text>
        </Touchable>
        {renderChoice(
          null,
          'No background',
          <View style={[styles.tile, imageId !== null && styles.noneTile]}>
            <Text variant="label" color="textSecondary">
              None
            </Text>
          </View>,
        )}
        {choiceIds.map((choiceId, index) =>
          renderChoice(
            choiceId,
            `Background ${index + 1}`,
            <StoredPhoto imageId={choiceId} style={styles.tile} />,
          ),
        )}
      </ScrollView>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  scroller: { marginHorizontal: -SPACING.margin },
  tiles: { gap: SPACING.group, paddingHorizontal: SPACING.margin, paddingVertical: SPACING.group },
  tile: {
    minWidth: TILE_WIDTH,
    minHeight: TILE_HEIGHT,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.control,
    borderRadius: TILE_RADIUS,
  },
  chooseTile: { flexGrow: 0, paddingVertical: SPACING.small, backgroundColor: colors.fill },
  noneTile: { borderWidth: OUTLINE_WIDTH, borderColor: colors.track },
}));
