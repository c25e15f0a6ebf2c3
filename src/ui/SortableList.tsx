import { useCallback, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import Animated, { useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { SPRING } from './tokens';
import { announceMessage } from './useAnnouncement';
import { useHaptics } from './useHaptics';
import { useTransitionStyle } from './useTransitionStyle';

const LIFTED_SCALE = 1.02;
/** Longer than the distance at which a scroll begins, so that the list scrolls unless a row is lifted. */
const DRAG_ACTIVATION_DISTANCE = 12;
/** The library's default of 30 scrolls a list of two visible rows as soon as the second is lifted. */
const AUTOSCROLL_THRESHOLD = 12;

/** Rows out of view mount after a route's transition, which they would slow down. A scroll mounts them at once. */
const ROW_BATCH_DELAY_MS = 500;
/** About one viewport. The default of 10 blocks the JavaScript thread twice as long. */
const ROW_BATCH_SIZE = 5;

const MOVE_ACTIONS = {
  vertical: [
    { name: 'moveEarlier', label: 'Move up' },
    { name: 'moveLater', label: 'Move down' },
  ],
  horizontal: [
    { name: 'moveEarlier', label: 'Move earlier' },
    { name: 'moveLater', label: 'Move later' },
  ],
};

/** The library's shared values that it resets only when the order of the rows changes. */
interface DragState {
  activeIndexAnim: SharedValue<number>;
  touchTranslate: SharedValue<number>;
}

export interface SortableRow {
  id: string;
  isDragging: boolean;
  startDrag: () => void;
  /** The screen reader's alternative to dragging. Spread it on the row's accessible element. */
  moveActionProps: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

interface SortableListProps {
  ids: string[];
  /** A new `renderRow` or `onMove` re-renders every row, so memoize both. */
  renderRow: (row: SortableRow) => ReactElement;
  onMove: (id: string, index: number) => void;
  direction?: keyof typeof MOVE_ACTIONS;
  /** The list scrolls to this row when the value changes. */
  visibleId?: string | null;
  initialRowCount: number;
  /** Follows the last row, and cannot be dragged. */
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The library's `ScaleDecorator` does the same with two worklets a row, which are slow to mount. */
function LiftedRow({ isLifted, children }: { isLifted: boolean; children: ReactNode }): ReactElement {
  const transitionStyle = useTransitionStyle(['transform']);
  return <Animated.View style={[transitionStyle, isLifted && styles.lifted]}>{children}</Animated.View>;
}

/** The only importer of react-native-draggable-flatlist, which needs a patch after React Native 0.86. */
export function SortableList({
  ids,
  renderRow,
  onMove,
  direction = 'vertical',
  visibleId,
  initialRowCount,
  footer,
  contentStyle,
}: SortableListProps): ReactElement {
  const triggerHaptic = useHaptics();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<string>>(null);
  const dragStateRef = useRef<DragState>(null);
  const rowCount = ids.length;

  const scrollToVisibleRow = useEffectEvent(() => {
    const index = visibleId ? ids.indexOf(visibleId) : -1;
    if (index !== -1)
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
  });
  useEffect(() => {
    // A row that was just added has no position until the next layout.
    const frame = requestAnimationFrame(() => scrollToVisibleRow());
    return () => cancelAnimationFrame(frame);
  }, [visibleId]);

  const renderItem = useCallback(
    ({ item: id, isActive, drag, getIndex }: RenderItemParams<string>) => {
      const moveActionProps: SortableRow['moveActionProps'] = {
        accessibilityActions: MOVE_ACTIONS[direction],
        onAccessibilityAction({ nativeEvent: { actionName } }) {
          const index = (getIndex() ?? 0) + (actionName === 'moveEarlier' ? -1 : 1);
          if (index < 0 || index >= rowCount) return;
          onMove(id, index);
          announceMessage(`Moved to position ${index + 1} of ${rowCount}`);
        },
      };
      return (
        <LiftedRow isLifted={isActive}>
          {renderRow({ id, isDragging: isActive, startDrag: drag, moveActionProps })}
        </LiftedRow>
      );
    },
    [direction, onMove, renderRow, rowCount],
  );

  function beginDrag(): void {
    // The offset of an earlier swipe would displace the row, and keep a release without movement from ending the drag.
    dragStateRef.current?.touchTranslate.set(0);
    triggerHaptic('lightImpact');
  }

  function endDrag({ from, to }: { from: number; to: number }): void {
    const id = ids[from];
    // With the active index still set, every later tap on the list would count as a release.
    if (from === to) dragStateRef.current?.activeIndexAnim.set(-1);
    else if (id !== undefined) onMove(id, to);
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={ids}
      keyExtractor={id => id}
      renderItem={renderItem}
      horizontal={direction === 'horizontal'}
      showsHorizontalScrollIndicator={false}
      ListFooterComponent={footer}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={ROW_BATCH_SIZE}
      updateCellsBatchingPeriod={ROW_BATCH_DELAY_MS}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      autoscrollThreshold={AUTOSCROLL_THRESHOLD}
      animationConfig={SPRING}
      onAnimValInit={dragState => (dragStateRef.current = dragState)}
      onDragBegin={beginDrag}
      onRelease={() => triggerHaptic('lightImpact')}
      onDragEnd={endDrag}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
      containerStyle={styles.container}
      style={direction === 'vertical' && styles.container}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  lifted: { transform: [{ scale: LIFTED_SCALE }] },
});
