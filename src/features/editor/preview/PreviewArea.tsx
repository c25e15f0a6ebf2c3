import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK_COLORS } from '../../../ui/colors';
import { createThemedStyles } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { useHaptics } from '../../../ui/useHaptics';
import { useKeyboardHeight } from '../../../ui/useKeyboardHeight';
import { useLayout } from '../../../ui/useLayout';
import { GrowFromThumbnail } from '../../menus/GrowFromThumbnail';
import type { WindowFrame } from '../../routes';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { FullScreenPreview } from './FullScreenPreview';
import { getBoardSize } from './getBoardSize';
import { PlaybackBar } from './PlaybackBar';
import { PreviewBoard } from './PreviewBoard';
import { usePreviewOrientation } from './usePreviewMenu';
import { useRotation } from './useRotation';

const BOARD_RADIUS = 8;
const SWIPE_DISTANCE = 24;

export const PreviewArea = memo(function PreviewArea({
  thumbnailFrame,
}: {
  thumbnailFrame: WindowFrame | undefined;
}): ReactElement {
  const styles = useStyles();
  const triggerHaptic = useHaptics();
  const session = useEditorSession();
  const panelKind = useEditorState(state => state.panel.kind);
  const isFullScreen = useEditorState(state => state.isFullScreen);
  const size = getBoardSize({
    panelKind,
    orientation: usePreviewOrientation(),
    width: useLayout().contentWidth + 2 * SPACING.margin,
    height: useSafeAreaFrame().height - useSafeAreaInsets().top - useKeyboardHeight(),
  });
  useRotation();

  // The item form and the page settings belong to one page, which a swipe would leave.
  const isSwipeEnabled = panelKind === 'pages' || panelKind === 'style';
  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('preview-swipe')
        .enabled(isSwipeEnabled)
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .runOnJS(true)
        .onEnd(({ translationX }, isCompleted) => {
          if (!isCompleted) return;
          triggerHaptic('selection');
          session.stepSlide(translationX < 0 ? 1 : -1);
        }),
    [isSwipeEnabled, session, triggerHaptic],
  );

  return (
    <View style={[styles.area, panelKind !== 'pages' && styles.areaWithoutBar]}>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.stage}>
          <GrowFromThumbnail thumbnailFrame={thumbnailFrame}>
            <View style={[styles.board, size]}>
              <PreviewBoard width={size.width} />
              <View style={[StyleSheet.absoluteFill, styles.outline]} />
            </View>
          </GrowFromThumbnail>
        </View>
      </GestureDetector>
      {panelKind === 'pages' && <PlaybackBar />}
      {isFullScreen && <FullScreenPreview />}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  // The board passes over the panel while it grows from its thumbnail.
  area: { zIndex: 1, paddingTop: SPACING.hairline },
  areaWithoutBar: { paddingBottom: SPACING.group },
  stage: { alignItems: 'center' },
  board: { overflow: 'hidden', borderRadius: BOARD_RADIUS, backgroundColor: colors.previewFill },
  outline: {
    borderWidth: 1,
    borderRadius: BOARD_RADIUS,
    borderColor: DARK_COLORS.boardOutline,
    pointerEvents: 'none',
  },
}));
