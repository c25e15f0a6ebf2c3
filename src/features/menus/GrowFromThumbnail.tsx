import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { WindowFrame } from '../routes';

export const GROW_DURATION_MS = 320;

interface GrowFromThumbnailProps {
  /** Without a frame, or with Reduce Motion, the content appears in place. */
  thumbnailFrame: WindowFrame | undefined;
  children: ReactNode;
}

/** Moves and scales its content from `thumbnailFrame` to its own position, once, when it is first laid out. */
export function GrowFromThumbnail({ thumbnailFrame, children }: GrowFromThumbnailProps): ReactElement {
  const viewRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const shouldGrow = thumbnailFrame !== undefined && !isMotionReduced;
  const startOffset = useSharedValue<{ x: number; y: number; scale: number } | null>(null);
  const remainingFraction = useSharedValue(shouldGrow ? 1 : 0);

  function startAnimation(): void {
    if (!shouldGrow || startOffset.get()) return;
    viewRef.current?.measureInWindow((x, y, width, height) => {
      startOffset.set({
        x: thumbnailFrame.x + thumbnailFrame.width / 2 - (x + width / 2),
        y: thumbnailFrame.y + thumbnailFrame.height / 2 - (y + height / 2),
        scale: height > 0 ? thumbnailFrame.height / height - 1 : 0,
      });
      remainingFraction.set(withTiming(0, { duration: GROW_DURATION_MS, easing: Easing.out(Easing.cubic) }));
    });
  }

  const animatedStyle = useAnimatedStyle(() => {
    const offset = startOffset.get();
    const fraction = remainingFraction.get();
    return {
      opacity: offset === null && fraction > 0 ? 0 : 1,
      transform: [
        { translateX: (offset?.x ?? 0) * fraction },
        { translateY: (offset?.y ?? 0) * fraction },
        { scale: 1 + (offset?.scale ?? 0) * fraction },
      ],
    };
  });

  return (
    <View ref={viewRef} collapsable={false} onLayout={startAnimation}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </View>
  );
}
