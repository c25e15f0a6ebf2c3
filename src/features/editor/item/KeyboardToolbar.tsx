import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import type { ItemFormActions } from './useItemForm';

interface KeyboardToolbarProps {
  actions: ItemFormActions;
  isNextItemEnabled: boolean;
  bottomPadding: number;
}

export const KeyboardToolbar = memo(function KeyboardToolbar({
  actions,
  isNextItemEnabled,
  bottomPadding,
}: KeyboardToolbarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.toolbar, { paddingBottom: Math.max(bottomPadding, SPACING.small) }]}>
      <IconButton
        icon={Trash}
        accessibilityLabel="Delete item"
        color="textSecondary"
        onPress={actions.deleteItem}
        style={styles.deleteButton}
      />
      <Button variant="plain" size="small" label="Done" onPress={actions.finishItem} />
      <Button
        size="small"
        icon={CornerDownLeft}
        label="Add next item"
        isDisabled={!isNextItemEnabled}
        onPress={actions.addNextItem}
        style={styles.nextButton}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingTop: SPACING.small,
    paddingLeft: SPACING.control,
    paddingRight: SPACING.group,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  deleteButton: { marginRight: 'auto' },
  nextButton: { flexShrink: 1 },
}));
