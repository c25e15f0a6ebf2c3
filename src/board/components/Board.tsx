import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BOARD_BOUNDS } from '../layout/boardGeometry';
import type { Scene } from '../scenes/Scene';
import { FadingPicture } from './FadingPicture';
import { useFrameDisposal } from './useFrameDisposal';
import { useOutgoingFrame } from './useOutgoingFrame';
import { useSceneFrame } from './useSceneFrame';

interface BoardProps {
  /** Compared by its keys, so it need not be memoized. */
  scene: Scene;
  /** The height follows from the scene's orientation. */
  width: number;
  /** Screen readers cannot read the drawn text. */
  accessibilityLabel: string;
}

/** A live board. It is transparent until its first scene has loaded, and never shows a partly loaded one. */
export function Board({ scene, width, accessibilityLabel }: BoardProps): ReactElement {
  const frame = useSceneFrame(scene);
  const outgoingFrame = useOutgoingFrame(frame);
  useFrameDisposal(frame);
  useFrameDisposal(outgoingFrame);

  const bounds = BOARD_BOUNDS[scene.orientation];
  const scale = width / bounds.width;
  const size = { width, height: bounds.height * scale };
  const isFrameShown = frame?.scene.orientation === scene.orientation;

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      aria-busy={frame?.scene.contentKey !== scene.contentKey}
      style={size}
    >
      <Canvas colorSpace="srgb" style={size}>
        {isFrameShown && (
          <Group transform={[{ scale }]} clip={bounds}>
            <Picture picture={frame.picture} />
            {outgoingFrame && (
              <FadingPicture key={outgoingFrame.scene.transitionKey} picture={outgoingFrame.picture} />
            )}
          </Group>
        )}
      </Canvas>
    </View>
  );
}
