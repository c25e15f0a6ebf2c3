import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useLibrary } from '../../../store/LibraryContext';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { BOARD_ASPECT_RATIO, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { StoredPhoto } from '../../photos/StoredPhoto';
import { useEditorSession } from '../EditorSessionContext';
import type { ItemModel } from './createItemModel';

const THUMBNAIL_SIZE = 36;
const DIALOG_PHOTO_WIDTH = 220;

interface DishPhotoButtonProps {
  model: ItemModel;
  imageId: string | null;
}

export function DishPhotoButton({ model, imageId }: DishPhotoButtonProps): ReactElement {
  const styles = useStyles();
  const library = useLibrary();
  const { photoImporter } = useEditorSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  // No menu refers to the photo of an item that has no name yet, and the next save would delete it.
  useEffect(() => (imageId ? library.retainImages([imageId]) : undefined), [library, imageId]);

  function choosePhoto(): void {
    Keyboard.dismiss();
    photoImporter.startImport(newImageId => model.updateFields({ imageId: newImageId }));
  }

  if (imageId === null) {
    return (
      <Button
        variant="secondary"
        size="small"
        icon={ImagePlus}
        label="Photo"
        accessibilityLabel="Add photo"
        onPress={choosePhoto}
      />
    );
  }
  return (
    <>
      <Touchable
        role="button"
        aria-label="Change photo"
        onPress={() => {
          Keyboard.dismiss();
          setIsDialogOpen(true);
        }}
        style={styles.button}
      >
        <StoredPhoto imageId={imageId} style={styles.thumbnail} />
        <Text variant="label">Photo</Text>
      </Touchable>
      {isDialogOpen && (
        <Dialog
          picture={<StoredPhoto imageId={imageId} style={styles.dialogPhoto} />}
          title="Dish photo"
          message="It shows with the item. Turn on Full screen to give it a slide of its own."
          action={{ label: 'Choose another photo', onPress: choosePhoto }}
          secondaryAction={{
            label: 'Remove photo',
            onPress: () => model.updateFields({ imageId: null, fullScreen: false }),
          }}
          cancelLabel="Keep this photo"
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.tiny,
    paddingRight: SPACING.padding,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.round },
  dialogPhoto: { width: DIALOG_PHOTO_WIDTH, aspectRatio: BOARD_ASPECT_RATIO, borderRadius: RADIUS.field },
}));
