import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useLibrary } from '../../../store/LibraryContext';
import { GripIcon } from '../../../ui/GripIcon';
import { ICON_SIZE } from '../../../ui/Icon';
import type { SortableRow } from '../../../ui/SortableList';
import { Switch } from '../../../ui/Switch';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { SHADOW, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useLayout } from '../../../ui/useLayout';
import { usePriceFormat } from '../../usePriceFormat';
import { useEditorSession, usePageQuery } from '../EditorSessionContext';
import { formatItemPrice } from './formatItemPrice';

const ROW_HEIGHT = 58;
const DRAGGED_ROW_RADIUS = 16;

export function ItemRow({
  pageId,
  id,
  isDragging,
  startDrag,
  moveActionProps,
}: SortableRow & { pageId: string }): ReactElement | null {
  const styles = useStyles();
  const library = useLibrary();
  const { menuId, openPanel } = useEditorSession();
  const { isLargeText } = useLayout();
  const priceFormat = usePriceFormat();
  const item = usePageQuery(pageId, page => page.items.find(candidate => candidate.id === id));
  if (!item) return null;

  const priceText = formatItemPrice(item, priceFormat);
  const subtitle = item.soldOut ? 'Sold out' : item.description;
  const color = item.soldOut ? 'textSecondary' : 'textPrimary';
  return (
    <View style={[styles.row, isDragging && styles.dragging]}>
      {!isDragging && <View style={styles.divider} />}
      {/* Screen readers reorder with the row's move actions, so they skip the handle. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag-handle-${item.name}`}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <GripIcon size={ICON_SIZE.small} color="borderStrong" />
      </Pressable>
      <Touchable
        role="button"
        aria-label={[item.name, priceText, subtitle].filter(Boolean).join(', ')}
        {...moveActionProps}
        feedback="dim"
        onPress={() => openPanel({ kind: 'item', itemId: id })}
        onLongPress={startDrag}
        style={[styles.content, !isLargeText && styles.contentRow]}
      >
        <View style={!isLargeText && styles.titles}>
          <Text
            variant="headline"
            color={color}
            numberOfLines={1}
            style={item.soldOut && styles.struckThrough}
          >
            {item.name}
          </Text>
          {subtitle !== '' && (
            <Text
              variant="footnote"
              weight={item.soldOut ? 'medium' : 'regular'}
              color={item.soldOut ? 'danger' : 'textSecondary'}
              numberOfLines={1}
            >
              {subtitle}
            </Text>
          )}
        </View>
        <Text weight="medium" color={color} isTabular numberOfLines={1}>
          {priceText}
        </Text>
      </Touchable>
      <Switch
        accessibilityLabel={`Sold out: ${item.name}`}
        tone="danger"
        isOn={item.soldOut}
        onChange={soldOut => library.updateItem(menuId, id, { soldOut })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.margin },
  dragging: {
    marginHorizontal: SPACING.group,
    paddingRight: SPACING.padding,
    borderRadius: DRAGGED_ROW_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.drag,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: TOUCH_TARGET_SIZE,
    right: SPACING.margin,
    height: 1,
    backgroundColor: colors.border,
  },
  handle: { width: TOUCH_TARGET_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, alignSelf: 'stretch', paddingVertical: SPACING.small, paddingRight: SPACING.group },
  contentRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.control },
  titles: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
}));
