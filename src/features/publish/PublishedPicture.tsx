import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { MenuPayload } from '../../protocol/menuPayload';
import { getBoardRadius } from '../../ui/BoardFrame';
import { Icon, ICON_SIZE } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { DURATION_MS, RADIUS, SPACING } from '../../ui/tokens';
import { getTvPictureWidth, TvFrame } from '../../ui/TvFrame';
import { useSpringInStyle } from '../../ui/useSpringInStyle';
import { PayloadPicture } from './PayloadPicture';

const CHECK_SIZE = 60;
const GLOW_DURATION_MS = 400;
const GLOW_SHADOW = '0 6px 36px #FFBA3B80';
const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };
const GROW_IN = { from: { transform: [{ scale: 0 }] }, to: { transform: [{ scale: 1 }] } };

/** The board on a glowing TV, with a check that springs in. */
export function PublishedPicture({ payload, width }: { payload: MenuPayload; width: number }): ReactElement {
  const styles = useStyles();
  const animationDuration = useReducedMotion() ? DURATION_MS.reducedMotion : GLOW_DURATION_MS;
  const checkStyle = useSpringInStyle(GROW_IN);

  return (
    <View aria-hidden style={styles.picture}>
      <View>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { borderRadius: getBoardRadius(width), boxShadow: GLOW_SHADOW },
            { animationName: FADE_IN, animationDuration },
          ]}
        />
        <TvFrame width={width}>
          <PayloadPicture payload={payload} width={getTvPictureWidth(width)} />
        </TvFrame>
      </View>
      <Animated.View style={[styles.check, checkStyle]}>
        <Icon icon={Check} size={ICON_SIZE.tile} strokeWidth={2.5} color="onStatus" />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  picture: { alignItems: 'center', marginTop: SPACING.margin, marginBottom: -SPACING.control },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    marginTop: -CHECK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: SPACING.tiny,
    borderColor: colors.backgroundSheet,
    backgroundColor: colors.success,
  },
}));
