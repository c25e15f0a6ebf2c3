import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../ui/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../ui/tokens';
import { useKeyboardHeight } from '../../ui/useKeyboardHeight';
import { useLayout } from '../../ui/useLayout';
import { EditorNotices } from './EditorNotices';
import { useEditorState } from './EditorSessionContext';
import { ItemForm } from './item/ItemForm';
import { PageSettingsPanel } from './pageSettings/PageSettingsPanel';
import { PagesPanel } from './pages/PagesPanel';
import { StylePanel } from './style/StylePanel';
import { useEntranceStyle } from './useEntranceStyle';

/** The lower half of the editor. The list stays mounted under an open panel and keeps its scroll position. */
export const EditorPanels = memo(function EditorPanels(): ReactElement {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle();
  const panel = useEditorState(state => state.panel);
  const pageId = useEditorState(state => state.pageId);
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const bottomPadding = isKeyboardOpen ? 0 : insets.bottom;
  const toolbarPadding = isKeyboardOpen ? SPACING.padding : layout.bottomPadding;
  const isListCovered = panel.kind !== 'pages';

  return (
    <View style={styles.container}>
      <View aria-hidden={isListCovered} style={[styles.list, isListCovered && styles.covered]}>
        <PagesPanel />
      </View>
      {isListCovered && (
        <Animated.View key={panel.kind} style={[StyleSheet.absoluteFill, entranceStyle]}>
          {panel.kind === 'item' && (
            <ItemForm pageId={pageId} itemId={panel.itemId} bottomPadding={bottomPadding} />
          )}
          {panel.kind === 'style' && <StylePanel />}
          {panel.kind === 'pageSettings' && (
            <PageSettingsPanel key={pageId} pageId={pageId} shouldFocusTitle={panel.shouldFocusTitle} />
          )}
        </Animated.View>
      )}
      <EditorNotices bottomOffset={toolbarPadding + CONTROL_HEIGHT + SPACING.control} />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.backgroundSheet,
  },
  list: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
}));
