import GorhomBottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesContext';
import { createThemedStyles } from './theme';
import { DURATION_MS, MAX_CONTENT_WIDTH, RADIUS, SPRING } from './tokens';
import { usePresentationRetry } from './usePresentationRetry';

const SHEET_SPRING = { ...SPRING, overshootClamping: true };
const CLOSE_TIMING = { duration: DURATION_MS.scrim };
const SCRIM_FADE = { animationDuration: DURATION_MS.scrim, animationFillMode: 'forwards' } as const;
const FADE_IN = { ...SCRIM_FADE, animationName: { from: { opacity: 0 }, to: { opacity: 1 } } };
const FADE_OUT = { ...SCRIM_FADE, animationName: { from: { opacity: 1 }, to: { opacity: 0 } } };

/** With Reduce Motion the library opens the sheet without a slide, so it fades in. */
const REDUCED_MOTION_FADE_IN = { ...FADE_IN, animationDuration: DURATION_MS.reducedMotion };

/** Larger than the platforms' scroll thresholds, so that a list or a wheel in the sheet wins a drag. */
const DRAG_THRESHOLD = 24;

/**
 * Hides a nested sheet as soon as the sheet under it starts to close. On iOS, dismissing a modal that presents
 * another dismisses only the upper one, and the empty lower one then blocks every touch.
 */
const IsParentSheetOpenContext = createContext(true);

export interface SheetHandle {
  /** Slides the sheet away, then calls `onClose` and `followUp`, in that order. */
  close(followUp?: () => void): void;
}

export interface SheetModalProps {
  ref?: Ref<SheetHandle>;
  accessibilityLabel: string;
  /** Called once the sheet has closed. The caller then unmounts it. */
  onClose: () => void;
  /** While set, dragging is off, and the scrim, Back and the close button call this instead of closing. */
  onCloseRequest?: () => void;
  children: ReactNode;
}

/**
 * Presents `children` in a draggable sheet. A native modal hosts it, which confines screen readers, receives
 * Android's Back and, unlike a portal, keeps React context and synchronous updates for text inputs.
 */
export function SheetModal({
  ref,
  accessibilityLabel,
  onClose,
  onCloseRequest,
  children,
}: SheetModalProps): ReactElement {
  const styles = useStyles();
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const isParentSheetOpen = useContext(IsParentSheetOpenContext);
  // The library misplaces a sheet whose container and content resize together, so this height ignores the keyboard.
  const columnHeight = Math.max(useWindowDimensions().height, useSafeAreaFrame().height);
  const sheetRef = useRef<GorhomBottomSheet>(null);
  const followUpRef = useRef<() => void>(undefined);
  const [phase, setPhase] = useState<'open' | 'closing' | 'closed'>('open');
  const { attemptIndex, confirmPresentation } = usePresentationRetry(phase === 'open' && isParentSheetOpen);

  function closeSheet(followUp?: () => void): void {
    if (phase !== 'open') return;
    followUpRef.current = followUp;
    setPhase('closing');
    Keyboard.dismiss();
    sheetRef.current?.forceClose(CLOSE_TIMING);
  }

  // The library reports no close for a sheet that it has not measured yet.
  useEffect(() => {
    if (phase === 'closing') return clock.startTimer(() => setPhase('closed'), CLOSE_TIMING.duration);
  }, [clock, phase]);

  function finishClosing(): void {
    onClose();
    followUpRef.current?.();
  }

  // iOS cannot present another modal or a system picker until this one reports its dismissal.
  const isDismissalReported = Platform.OS === 'ios';
  const handleClosed = useEffectEvent(finishClosing);
  useEffect(() => {
    if (phase === 'closed' && !isDismissalReported) handleClosed();
  }, [phase, isDismissalReported]);

  useImperativeHandle(ref, () => ({ close: closeSheet }));
  const requestClose = (): void => (onCloseRequest ? onCloseRequest() : closeSheet());

  return (
    <Modal
      key={attemptIndex}
      aria-label={accessibilityLabel}
      visible={phase !== 'closed' && isParentSheetOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={confirmPresentation}
      onRequestClose={requestClose}
      onDismiss={isDismissalReported ? finishClosing : undefined}
    >
      <GestureHandlerRootView style={styles.root}>
        {/* A flattened view receives no escape gesture, and on Android the root view ignores pointerEvents. */}
        <View
          collapsable={false}
          onAccessibilityEscape={requestClose}
          style={[styles.root, phase !== 'open' && styles.inactive]}
        >
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.scrim, phase === 'open' ? FADE_IN : FADE_OUT]}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID="sheet-scrim"
              onPress={requestClose}
              style={styles.root}
            />
          </Animated.View>
          <Animated.View
            style={[styles.column, { height: columnHeight }, isMotionReduced && REDUCED_MOTION_FADE_IN]}
          >
            <GorhomBottomSheet
              ref={sheetRef}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={SHEET_SPRING}
              enablePanDownToClose={!onCloseRequest}
              enableOverDrag={false}
              overDragResistanceFactor={0}
              activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
              failOffsetX={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
              handleComponent={null}
              backgroundComponent={SheetBackground}
              onClose={() => setPhase('closed')}
            >
              <BottomSheetView>
                <IsParentSheetOpenContext value={phase === 'open'}>{children}</IsParentSheetOpenContext>
              </BottomSheetView>
            </GorhomBottomSheet>
          </Animated.View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The library's own background is announced as an adjustable control. */
function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1 },
  inactive: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  column: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.backgroundSheet,
  },
}));
