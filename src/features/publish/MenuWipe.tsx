import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import type { MenuPayload } from '../../protocol/menuPayload';
import { createThemedStyles } from '../../ui/theme';
import { useTransitionStyle } from '../../ui/useTransitionStyle';
import { PayloadPicture } from './PayloadPicture';

const EDGE_WIDTH = 2;

interface MenuWipeProps {
  payload: MenuPayload;
  width: number;
  /** The share of the width that the new board covers, from the left. */
  fraction: number;
}

/** Reveals the board that is being sent over the picture of a TV. */
export function MenuWipe({ payload, width, fraction }: MenuWipeProps): ReactElement {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle(['width']);
  return (
    <Animated.View style={[styles.wipe, transitionStyle, { width: width * fraction }]}>
      <PayloadPicture payload={payload} width={width} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  wipe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderRightWidth: EDGE_WIDTH,
    borderRightColor: colors.accent,
    backgroundColor: colors.tvBezel,
  },
}));
