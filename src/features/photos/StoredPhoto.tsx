import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useLibrary } from '../../store/LibraryContext';
import { createThemedStyles } from '../../ui/theme';

interface StoredPhotoProps {
  imageId: string;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** A decorative, cropped view of a stored photo. A missing file leaves the plain background. */
export function StoredPhoto({ imageId, style }: StoredPhotoProps): ReactElement {
  const styles = useStyles();
  const { fileSystem } = useServices();
  const path = useLibrary().getImagePath(imageId);
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void fileSystem
      .getFileUri(path)
      .catch(() => null)
      .then(fileUri => isCurrent && setUri(fileUri));
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, path]);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && (
        <Image source={{ uri }} resizeMode="cover" resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.track },
}));
