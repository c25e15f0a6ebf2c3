import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { GripIcon } from '../../../ui/GripIcon';
import { Icon, ICON_SIZE } from '../../../ui/Icon';
import type { SortableRow } from '../../../ui/SortableList';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useEditorSession, useEditorState, usePageQuery } from '../EditorSessionContext';
import { getPageName } from '../getPageName';

const MAX_CHIP_WIDTH = 200;
const LONG_PRESS_DELAY_MS = 300;

export function PageChip({ id, isDragging, startDrag, moveActionProps }: SortableRow): ReactElement | null {
  const styles = useStyles();
  const session = useEditorSession();
  const isSelected = useEditorState(state => state.pageId === id);
  const chip = usePageQuery(id, page => ({ name: getPageName(page), isTimed: page.timeWindow !== null }));
  if (!chip) return null;

  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={chip.isTimed ? `${chip.name}, only at certain times` : chip.name}
      aria-selected={isSelected}
      {...moveActionProps}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={startDrag}
      haptic="selection"
      onPress={() => {
        session.updateState({ isPlaying: false });
        session.showSlide(id);
      }}
      style={[styles.chip, isDragging && styles.dragging, isSelected && styles.selected]}
    >
      {isSelected && <GripIcon size={ICON_SIZE.tiny} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.name}>
        {chip.name}
      </Text>
      {chip.isTimed && <Icon icon={Clock} size={ICON_SIZE.tiny} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: MAX_CHIP_WIDTH,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.group,
    borderRadius: RADIUS.round,
  },
  dragging: { backgroundColor: colors.fill },
  selected: { paddingLeft: SPACING.control, paddingRight: SPACING.padding, backgroundColor: colors.primary },
  name: { flexShrink: 1 },
}));
