import { Group, Paint, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

export const FADE_DURATION_MS = 220;

/** Fades out from the moment that it mounts. Reduce Motion makes the fade instant. */
export function FadingPicture({ picture }: { picture: SkPicture }): ReactElement {
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withTiming(0, { duration: FADE_DURATION_MS }));
  }, [opacity]);

  return (
    <Group layer={<Paint opacity={opacity} />}>
      <Picture picture={picture} />
    </Group>
  );
}
