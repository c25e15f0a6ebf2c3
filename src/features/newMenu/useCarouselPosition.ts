import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '../../ui/tokens';

const SWIPE_THRESHOLD = 10;
/** A released swipe counts as if it went on for this long. */
const PROJECTION_SECONDS = 0.2;
/** How far, in items, a drag may pass the first or last item. */
const OVERSCROLL = 0.15;

interface CarouselOptions {
  selectedIndex: number;
  itemCount: number;
  /** The distance between the centers of two items. */
  itemInterval: number;
  onSelect: (index: number) => void;
}

/** Returns the fractional index at the carousel's center, and the gesture that moves it one item a swipe. */
export function useCarouselPosition({ selectedIndex, itemCount, itemInterval, onSelect }: CarouselOptions): {
  position: SharedValue<number>;
  panGesture: PanGesture;
} {
  const position = useSharedValue(selectedIndex);
  useEffect(() => position.set(withSpring(selectedIndex, SPRING)), [position, selectedIndex]);

  const minIndex = Math.max(0, selectedIndex - 1);
  const maxIndex = Math.min(itemCount - 1, selectedIndex + 1);
  const panGesture = Gesture.Pan()
    .withTestId('style-carousel')
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onUpdate(({ translationX }) => {
      position.set(
        clamp(selectedIndex - translationX / itemInterval, minIndex - OVERSCROLL, maxIndex + OVERSCROLL),
      );
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const index = clamp(Math.round(selectedIndex - distance / itemInterval), minIndex, maxIndex);
      position.set(withSpring(index, SPRING));
      scheduleOnRN(onSelect, index);
    });
  return { position, panGesture };
}
