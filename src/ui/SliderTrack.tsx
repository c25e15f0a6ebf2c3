import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from './theme';
import { RADIUS } from './tokens';

export const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
const THUMB_SHADOW = '0 1px 2px #2A1A0A40, 0 3px 8px #2A1A0A33';

/** Draws a slider over its parent. `fraction` is the thumb's position, from 0 to 1. */
export function SliderTrack({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      <View style={[styles.segment, styles.filledSegment, { flexGrow: fraction }]} />
      <View style={styles.thumb} />
      <View style={[styles.segment, { flexGrow: 1 - fraction }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  // The two segments meet under the middle of the thumb.
  segment: {
    flexBasis: THUMB_SIZE / 2,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.track,
  },
  filledSegment: { backgroundColor: colors.primary },
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.sliderThumb,
    boxShadow: THUMB_SHADOW,
  },
}));
