import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

export const NEIGHBOR_SCALE = 0.86;

interface CarouselItemProps {
  index: number;
  position: SharedValue<number>;
  itemInterval: number;
  children: ReactNode;
}

/** Positions its child by its distance from the carousel's center, and shrinks it away from the center. */
export function CarouselItem({ index, position, itemInterval, children }: CarouselItemProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const distance = index - position.get();
    const scale = 1 - (1 - NEIGHBOR_SCALE) * Math.min(1, Math.abs(distance));
    return { transform: [{ translateX: distance * itemInterval }, { scale }] };
  });
  return <Animated.View style={[styles.item, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ item: { position: 'absolute' } });
