import { Group, Paint, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { ReduceMotion, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

export const FADE_DURATION_MS = 220;
const REDUCED_MOTION_FADE_DURATION_MS = 150;

/** Fades out from the moment that it mounts. Reduce Motion shortens the fade. */
export function FadingPicture({ picture }: { picture: SkPicture }): ReactElement {
  const opacity = useSharedValue(1);
  const duration = useReducedMotion() ? REDUCED_MOTION_FADE_DURATION_MS : FADE_DURATION_MS;

  useEffect(() => {
    opacity.set(withTiming(0, { duration, reduceMotion: ReduceMotion.Never }));
  }, [duration, opacity]);

  return (
    <Group layer={<Paint opacity={opacity} />}>
      <Picture picture={picture} />
    </Group>
  );
}
