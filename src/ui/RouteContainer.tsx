import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarPadding } from './TabBar';
import { useColors, useIsDarkTheme } from './theme';
import { MAX_CONTENT_WIDTH, SPACING } from './tokens';
import { useLayout } from './useLayout';

/** A notice that every route shows above its header. */
export const RouteNoticeContext = createContext<ReactNode>(null);

interface RouteContainerProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** `previewBackground` is dark in both themes, and gets a light status bar. */
  background?: 'background' | 'previewBackground';
  /** False gives `children` the space below the header, with no margin and no bottom padding. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of every route. It owns the status bar, the safe area, the keyboard and the width on tablets. */
export function RouteContainer({
  header,
  footer,
  background = 'background',
  isScrollable = true,
  hasTabBar = false,
  refreshControl,
  contentStyle,
  children,
}: RouteContainerProps): ReactElement {
  const colors = useColors();
  const notice = useContext(RouteNoticeContext);
  const insets = useSafeAreaInsets();
  const hasDarkBackground = useIsDarkTheme() || background === 'previewBackground';
  const tabBarPadding = useTabBarPadding();
  const { bottomPadding } = useLayout();
  const paddingBottom = hasTabBar ? tabBarPadding : bottomPadding;
  const safeAreaStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors[background] }]}>
      <StatusBar barStyle={hasDarkBackground ? 'light-content' : 'dark-content'} />
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={styles.column}>
          {notice}
          {header}
        </View>
        {isScrollable ? (
          <ScrollView
            // iOS does not scroll to the focused input when the keyboard shrinks the view.
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.column,
              styles.scrollContent,
              { paddingBottom: footer ? SPACING.group : paddingBottom },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.footer, { paddingBottom }]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.group,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.tiny,
  },
  footer: { gap: SPACING.control, paddingHorizontal: SPACING.margin, paddingTop: SPACING.control },
});
