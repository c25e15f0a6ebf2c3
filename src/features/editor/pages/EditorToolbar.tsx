import Cast from 'lucide-react-native/icons/cast';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { SPACING } from '../../../ui/tokens';
import { useLayout } from '../../../ui/useLayout';
import { useMenuStatus } from '../../status/useMenuStatus';
import { useEditorSession } from '../EditorSessionContext';

interface EditorToolbarProps {
  isPageEmpty: boolean;
  onAddItem: () => void;
  onPublish: () => void;
}

export function EditorToolbar({ isPageEmpty, onAddItem, onPublish }: EditorToolbarProps): ReactElement {
  const { menuId, openPanel } = useEditorSession();
  const { bottomPadding, isLargeText } = useLayout();
  const { assignedScreenNames, isOutOfDate } = useMenuStatus(menuId);
  const isEveryScreenCurrent = assignedScreenNames.length > 0 && !isOutOfDate;
  // Large text needs the icons' width.
  const hasIcons = !isLargeText;
  return (
    <View style={[styles.toolbar, { paddingBottom: bottomPadding }]}>
      <Button
        variant="secondary"
        icon={hasIcons ? Palette : undefined}
        label="Style"
        onPress={() => openPanel({ kind: 'style' })}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon={hasIcons ? Plus : undefined}
        label={hasIcons ? 'Item' : '+ Item'}
        accessibilityLabel="Add item"
        onPress={onAddItem}
        style={styles.button}
      />
      <Button
        variant={isPageEmpty || isEveryScreenCurrent ? 'secondary' : 'accent'}
        icon={hasIcons ? Cast : undefined}
        label="Publish"
        onPress={onPublish}
        style={[styles.button, styles.publishButton]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: SPACING.control,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.control,
  },
  button: { flexGrow: 1, paddingHorizontal: SPACING.small },
  publishButton: { flexGrow: 2.5 },
});
