import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { DURATION_MS } from '../../../ui/tokens';
import type { ItemModel } from './createItemModel';

const RISE_DISTANCE = 12;
const RISE_DURATION_MS = 180;

/** Returns the style that slides the fields up each time `model` is replaced, or fades them with Reduce Motion. */
export function useNextItemStyle(model: ItemModel): AnimatedStyle<ViewStyle> {
  const isMotionReduced = useReducedMotion();
  const [initialModel] = useState(model);
  const progress = useSharedValue(1);

  useEffect(() => {
    if (model === initialModel) return;
    const duration = isMotionReduced ? DURATION_MS.reducedMotion : RISE_DURATION_MS;
    progress.set(0);
    progress.set(withTiming(1, { duration, reduceMotion: ReduceMotion.Never }));
  }, [model, initialModel, isMotionReduced, progress]);

  return useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: progress.get() }
      : { transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }] },
  );
}
