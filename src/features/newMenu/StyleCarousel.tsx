import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MenuDraft } from '../../domain/createMenuDocument';
import { STYLE_IDS, type StyleId } from '../../domain/menu';
import { MAX_PAGE_TITLE_LENGTH } from '../../domain/page';
import { isWithinLength } from '../../domain/text';
import { BoardFrame } from '../../ui/BoardFrame';
import { STYLE_NAMES } from '../../ui/styleNames';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { BOARD_ASPECT_RATIO, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useHaptics } from '../../ui/useHaptics';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';
import { useLayout } from '../../ui/useLayout';
import { CarouselItem, NEIGHBOR_SCALE } from './CarouselItem';
import { DraftPicture } from '../menus/DraftPicture';
import { useCarouselPosition } from './useCarouselPosition';

const MAX_BOARD_WIDTH = 420;

/** Leaves the fields in view on the smallest phones and with large text. */
const COMPACT_WIDTH_FRACTION = 0.62;

const DOT_SIZE = 6;
const DOT_OPACITY = 0.45;
const SELECTED_DOT_WIDTH = 16;

interface StyleCarouselProps {
  draft: MenuDraft;
  onChange: (styleId: StyleId) => void;
}

function getPreviewTitle(name: string): string {
  return name !== '' && isWithinLength(name, MAX_PAGE_TITLE_LENGTH) ? name : 'Your menu';
}

/** Shows the draft in its style, between its neighbors. A swipe, or a tap on a neighbor, changes the style. */
export function StyleCarousel({ draft, onChange }: StyleCarouselProps): ReactElement {
  const styles = useStyles();
  const triggerHaptic = useHaptics();
  const { contentWidth } = useLayout();
  const preferredWidth = useHasNarrowRows()
    ? Math.round(contentWidth * COMPACT_WIDTH_FRACTION)
    : contentWidth - 2 * SPACING.margin;
  const width = Math.min(preferredWidth, MAX_BOARD_WIDTH);
  const itemInterval = (width * (1 + NEIGHBOR_SCALE)) / 2 + SPACING.group;
  const selectedIndex = STYLE_IDS.indexOf(draft.styleId);

  // A menu with no content yet shows its name.
  const [firstPage] = draft.pages;
  const title = firstPage ? '' : getPreviewTitle(draft.name);
  const pages = useMemo(() => [firstPage ?? { title, items: [] }], [firstPage, title]);

  function selectIndex(index: number): void {
    const styleId = STYLE_IDS[index];
    if (styleId === undefined || styleId === draft.styleId) return;
    triggerHaptic('selection');
    onChange(styleId);
  }

  const { position, panGesture } = useCarouselPosition({
    selectedIndex,
    itemCount: STYLE_IDS.length,
    itemInterval,
    onSelect: selectIndex,
  });
  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.carousel}>
        <View
          role="radiogroup"
          aria-label="Style"
          style={[styles.track, { height: width / BOARD_ASPECT_RATIO }]}
        >
          {STYLE_IDS.map((styleId, index) => {
            const isInView = Math.abs(index - selectedIndex) <= 1;
            return (
              <CarouselItem key={styleId} index={index} position={position} itemInterval={itemInterval}>
                <Touchable
                  role="radio"
                  aria-label={`${STYLE_NAMES[styleId]} style`}
                  aria-checked={index === selectedIndex}
                  aria-hidden={!isInView}
                  isDisabled={!isInView}
                  onPress={() => selectIndex(index)}
                  style={index === selectedIndex && styles.selectedBoard}
                >
                  {isInView ? (
                    <DraftPicture styleId={styleId} pages={pages} width={width} hasShadow />
                  ) : (
                    <BoardFrame width={width} />
                  )}
                </Touchable>
              </CarouselItem>
            );
          })}
        </View>
        <View aria-hidden style={styles.caption}>
          <Text variant="label" style={styles.styleName}>
            {STYLE_NAMES[draft.styleId]} style
          </Text>
          {STYLE_IDS.map(styleId => (
            <View key={styleId} style={[styles.dot, styleId === draft.styleId && styles.selectedDot]} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  carousel: {
    gap: SPACING.group,
    marginHorizontal: -SPACING.margin,
    paddingBottom: SPACING.tiny,
    overflow: 'hidden',
  },
  // A swipe starts on the selected board, and must not end as a tap on it.
  selectedBoard: { pointerEvents: 'none' },
  track: { alignItems: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny },
  styleName: { marginRight: SPACING.control },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.borderStrong,
    opacity: DOT_OPACITY,
  },
  selectedDot: { width: SELECTED_DOT_WIDTH, backgroundColor: colors.primary, opacity: 1 },
}));
