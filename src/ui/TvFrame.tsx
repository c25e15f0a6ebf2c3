import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBoardRadius } from './BoardFrame';
import { Icon, ICON_SIZE } from './Icon';
import { createThemedStyles } from './theme';
import { BOARD_ASPECT_RATIO, SHADOW } from './tokens';

const MEDIUM_TV_WIDTH = 120;
const LARGE_TV_WIDTH = 240;

function getBezelWidth(width: number): number {
  if (width >= LARGE_TV_WIDTH) return 5;
  return width >= MEDIUM_TV_WIDTH ? 3 : 2;
}

/** Returns the width of the picture inside a `TvFrame` that is `width` wide. */
export function getTvPictureWidth(width: number): number {
  return width - 2 * getBezelWidth(width);
}

export interface TvFrameProps {
  width: number;
  /** Dims the picture under this icon, for an offline TV or a failed publish. */
  overlayIcon?: LucideIcon;
  /** The picture. Without one the TV is black. */
  children?: ReactNode;
}

export function TvFrame({ width, overlayIcon, children }: TvFrameProps): ReactElement {
  const styles = useStyles();
  const bezelWidth = getBezelWidth(width);
  const borderRadius = getBoardRadius(width);
  const isSmall = width < MEDIUM_TV_WIDTH;
  const pictureShape = {
    height: getTvPictureWidth(width) / BOARD_ASPECT_RATIO,
    borderRadius: borderRadius - bezelWidth,
  };
  return (
    <View style={[styles.bezel, !isSmall && styles.shadow, { width, padding: bezelWidth - 1, borderRadius }]}>
      <View style={[styles.centered, styles.picture, pictureShape]}>
        {children}
        {overlayIcon && (
          <View style={[StyleSheet.absoluteFill, styles.centered, styles.overlay]}>
            <Icon icon={overlayIcon} color="onPreview" size={isSmall ? ICON_SIZE.regular : ICON_SIZE.tile} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bezel: { borderWidth: 1, borderColor: colors.boardOutline, backgroundColor: colors.tvBezel },
  shadow: { boxShadow: SHADOW.board },
  centered: { alignItems: 'center', justifyContent: 'center' },
  picture: { overflow: 'hidden' },
  overlay: { backgroundColor: colors.tvOverlay },
}));
