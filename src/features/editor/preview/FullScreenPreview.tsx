import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { BOARD_ASPECT_RATIO, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { PlayButton } from './PlayButton';
import { PreviewBoard } from './PreviewBoard';
import { findCurrentSlide } from './previewSlides';
import { usePreviewOrientation } from './usePreviewMenu';

const CONTROL_ROW_HEIGHT = TOUCH_TARGET_SIZE + SPACING.control;

/** Turns a landscape board and its controls by 90° on an upright phone. The app itself does not rotate. */
export function FullScreenPreview(): ReactElement {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { updateState, stepSlide } = useEditorSession();
  const isLandscape = usePreviewOrientation() === 'landscape';
  const slides = useEditorState(state => state.slides);
  const slide = useEditorState(findCurrentSlide);
  const closePreview = (): void => updateState({ isFullScreen: false, isPlaying: false });

  const isRotated = isLandscape && frame.height > frame.width;
  const bottomPadding = Math.max(insets.bottom, SPACING.control);
  const availableHeight = frame.height - insets.top - CONTROL_ROW_HEIGHT - bottomPadding;
  const aspectRatio = isLandscape ? BOARD_ASPECT_RATIO : 1 / BOARD_ASPECT_RATIO;
  const boardWidth = isRotated
    ? Math.min(availableHeight, frame.width * aspectRatio)
    : Math.min(frame.width, availableHeight * aspectRatio);
  const rotation = isRotated && styles.rotated;

  return (
    <Modal
      aria-label="Full-screen preview"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={closePreview}
    >
      <View
        collapsable={false}
        onAccessibilityEscape={closePreview}
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: bottomPadding }]}
      >
        <View style={styles.stage}>
          <View style={[styles.board, rotation]}>
            <PreviewBoard width={boardWidth} />
          </View>
        </View>
        <View style={[styles.controls, isRotated && styles.reversed]}>
          <IconButton
            icon={X}
            accessibilityLabel="Close"
            background="previewFill"
            color="onPreview"
            onPress={closePreview}
          />
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel="Previous slide"
            background="previewFill"
            color="onPreview"
            haptic="selection"
            onPress={() => stepSlide(-1)}
            style={rotation}
          />
          <PlayButton style={[styles.playButton, rotation]} />
          <IconButton
            icon={ChevronRight}
            accessibilityLabel="Next slide"
            background="previewFill"
            color="onPreview"
            haptic="selection"
            onPress={() => stepSlide(1)}
            style={rotation}
          />
          <View style={[styles.counter, rotation]}>
            <Text variant="caption" color="onPreviewSecondary" isTabular>
              {slide ? slides.indexOf(slide) + 1 : 0} of {slides.length}
            </Text>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: 'black' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  board: { position: 'absolute' },
  rotated: { transform: [{ rotate: '90deg' }] },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.group,
    paddingTop: SPACING.control,
  },
  reversed: { flexDirection: 'row-reverse' },
  playButton: { backgroundColor: colors.previewFill },
  counter: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
