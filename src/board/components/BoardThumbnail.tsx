import { useState, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { BOARD_BOUNDS } from '../layout/boardGeometry';
import type { Scene } from '../scenes/Scene';
import { useThumbnailUri } from './useThumbnailUri';

const FRAME = BOARD_BOUNDS.landscape;

/** Thumbnails of similar widths share a file. The last scale is enough for the width of a phone. */
const RENDER_SCALES = [0.2, 0.3, 0.4];
const MAX_RENDER_SCALE = 0.55;

interface BoardThumbnailProps {
  scene: Scene;
  /** The thumbnail is 16:9. A portrait board is centered in it. */
  width: number;
  /** Shows beside a portrait board, and until the first picture is ready. */
  backgroundColor: string;
}

function chooseRenderScale(scene: Scene, height: number): number {
  const displayScale = (height * PixelRatio.get()) / BOARD_BOUNDS[scene.orientation].height;
  return RENDER_SCALES.find(scale => scale >= displayScale) ?? MAX_RENDER_SCALE;
}

/** A cached picture of a scene, for lists. Screen readers skip it, so the control around it needs a label. */
export function BoardThumbnail({ scene, width, backgroundColor }: BoardThumbnailProps): ReactElement {
  const height = (width * FRAME.height) / FRAME.width;
  const uri = useThumbnailUri({ scene, scale: chooseRenderScale(scene, height) });

  // The previous picture stays under the new one until that is decoded, so the thumbnail never flashes.
  const [decodedUri, setDecodedUri] = useState<string | null>(null);
  const shownUris = [...new Set([decodedUri, uri])].filter(shownUri => shownUri !== null);

  return (
    <View aria-hidden aria-busy={uri === null} style={{ width, height, backgroundColor }}>
      {shownUris.map(shownUri => (
        <Image
          key={shownUri}
          testID="board-thumbnail-image"
          source={{ uri: shownUri }}
          resizeMode="contain"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onLoad={() => setDecodedUri(shownUri === uri ? uri : decodedUri)}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}
