import Maximize from 'lucide-react-native/icons/maximize-2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { Adjustable } from '../../../ui/Adjustable';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { PlayButton } from './PlayButton';
import { hasSeveralPublishedSlides, findCurrentSlide, listPageSlides } from './previewSlides';
import { usePlayingSlide } from './useRotation';

const SEGMENT_HEIGHT = 3;
const SEGMENT_TRACK_OPACITY = 0.24;

function createFillAnimation(fromWidth: `${number}%`, durationMs: number): CSSAnimationProperties {
  return {
    animationName: { from: { width: fromWidth } },
    animationDuration: durationMs,
    animationTimingFunction: 'linear',
  };
}

/** One segment a page. The current page's segment fills as its slides play. */
export const PlaybackBar = memo(function PlaybackBar(): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const session = useEditorSession();
  const { slideKey, durationMs } = usePlayingSlide();
  const isCovered = useEditorState(state => state.isFullScreen);
  const slides = useEditorState(state => state.slides);
  const slide = useEditorState(findCurrentSlide);
  const pageSlideCount = useEditorState(state => listPageSlides(state).length);
  const pageIds = [...new Set(slides.map(({ pageId }) => pageId))];

  const indexInPage = slide?.indexInPage ?? 0;
  const getFillWidth = (slideCount: number): `${number}%` => `${(100 * slideCount) / pageSlideCount}%`;
  const isFilling = slideKey !== null && !isMotionReduced && !isCovered;

  return (
    <View style={styles.bar}>
      <PlayButton />
      <Adjustable
        accessibilityLabel="Slide"
        valueText={slide && `${slides.indexOf(slide) + 1} of ${slides.length}`}
        onAdjust={session.stepSlide}
        style={styles.segments}
      >
        {pageIds.map(pageId => (
          <View key={pageId} style={styles.segment}>
            <View style={[styles.line, styles.track]} />
            {pageId === slide?.pageId && (
              <Animated.View
                key={slideKey}
                style={[
                  styles.line,
                  { width: getFillWidth(indexInPage + 1) },
                  isFilling && createFillAnimation(getFillWidth(indexInPage), durationMs),
                ]}
              />
            )}
          </View>
        ))}
      </Adjustable>
      <IconButton
        icon={Maximize}
        accessibilityLabel="Full-screen preview"
        color="onPreview"
        onPress={() =>
          session.updateState({
            isFullScreen: true,
            isPlaying: hasSeveralPublishedSlides(session.getValue()),
          })
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', gap: SPACING.small, paddingLeft: SPACING.tiny, paddingRight: SPACING.control },
  segments: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  segment: { flex: 1, height: SEGMENT_HEIGHT },
  line: {
    position: 'absolute',
    height: SEGMENT_HEIGHT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onPreview,
  },
  track: { width: '100%', opacity: SEGMENT_TRACK_OPACITY },
}));
