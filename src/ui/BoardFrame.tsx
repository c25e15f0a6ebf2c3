import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from './theme';
import { BOARD_ASPECT_RATIO, SHADOW } from './tokens';

const MEDIUM_BOARD_WIDTH = 120;
const LARGE_BOARD_WIDTH = 300;

export function getBoardRadius(width: number): number {
  if (width >= LARGE_BOARD_WIDTH) return 10;
  return width >= MEDIUM_BOARD_WIDTH ? 8 : 6;
}

interface BoardFrameProps {
  width: number;
  hasShadow?: boolean;
  /** The picture. One that is narrower than the frame, such as a portrait board, is centred. */
  children?: ReactNode;
}

/** The rounded 16:9 frame of a board thumbnail. */
export function BoardFrame({ width, hasShadow = false, children }: BoardFrameProps): ReactElement {
  const styles = useStyles();
  const shape = { width, height: width / BOARD_ASPECT_RATIO, borderRadius: getBoardRadius(width) };
  return (
    <View style={[shape, hasShadow && styles.shadow]}>
      <View style={[shape, styles.picture]}>{children}</View>
      <View style={[StyleSheet.absoluteFill, shape, styles.outline]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  shadow: { boxShadow: SHADOW.board },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.previewBackground,
  },
  outline: { borderWidth: 1, borderColor: colors.boardOutline, pointerEvents: 'none' },
}));
