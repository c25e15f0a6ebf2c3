import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { RADIUS } from './tokens';

const RING_WIDTH = 2;
const BADGE_SIZE = 26;
const BADGE_OFFSET = -9;
const CHECK_SIZE = 13;

interface SelectionRingProps {
  /** The corner radius of the parent view. */
  radius: number;
  /** How far the ring's outer edge lies outside the parent. */
  offset?: number;
}

/** Marks its parent view as selected with a ring and a check. It takes no space. */
export function SelectionRing({ radius, offset = 2 * RING_WIDTH }: SelectionRingProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.ring, { inset: -offset, borderRadius: radius + offset }]} />
      <View style={styles.badge}>
        <Icon icon={Check} size={CHECK_SIZE} strokeWidth={3} color="onPrimary" />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: { position: 'absolute', borderWidth: RING_WIDTH, borderColor: colors.primary, pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    top: BADGE_OFFSET,
    right: BADGE_OFFSET,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: RING_WIDTH,
    borderColor: colors.backgroundSheet,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
