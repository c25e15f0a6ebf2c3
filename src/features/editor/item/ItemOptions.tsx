import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Switch } from '../../../ui/Switch';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useHasNarrowRows } from '../../../ui/useHasNarrowRows';
import { useEditorSession } from '../EditorSessionContext';
import type { FieldEditor } from '../fields/createFieldEditor';
import type { ItemModel } from './createItemModel';
import { DishPhotoButton } from './DishPhotoButton';

interface ItemOptionsProps {
  model: ItemModel;
  fieldEditor: FieldEditor;
  hasSizes: boolean;
  imageId: string | null;
  isFullScreen: boolean;
}

/** Sizes, photo and full screen. */
export const ItemOptions = memo(function ItemOptions({
  model,
  fieldEditor,
  hasSizes,
  imageId,
  isFullScreen,
}: ItemOptionsProps): ReactElement {
  const { showNotice } = useEditorSession();
  const hasNarrowRows = useHasNarrowRows();

  function toggleSizes(): void {
    fieldEditor.finishEdit();
    model.toggleSizes();
  }

  function changeFullScreen(fullScreen: boolean): void {
    const replacedItem = fullScreen && model.listPageItems().find(item => item.fullScreen);
    model.updateFields({ fullScreen });
    if (replacedItem) showNotice(`This takes the full-screen slide from ${replacedItem.name}.`);
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        size="small"
        icon={hasSizes ? Minus : Plus}
        label="Sizes"
        accessibilityLabel={hasSizes ? 'Remove sizes' : 'Add sizes'}
        onPress={toggleSizes}
      />
      <DishPhotoButton model={model} imageId={imageId} />
      <View style={[styles.fullScreen, hasNarrowRows && styles.fullWidth]}>
        <Text aria-hidden variant="label" color={imageId ? 'textPrimary' : 'textSecondary'}>
          Full screen
        </Text>
        <Switch
          accessibilityLabel={imageId ? 'Full screen' : 'Full screen, needs a photo'}
          isOn={isFullScreen}
          isDisabled={imageId === null}
          onChange={changeFullScreen}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  fullScreen: { flexDirection: 'row', alignItems: 'center', gap: SPACING.control, marginLeft: 'auto' },
  fullWidth: { width: '100%', justifyContent: 'space-between' },
});
