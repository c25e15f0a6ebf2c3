import X from 'lucide-react-native/icons/x';
import { useImperativeHandle, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderRow } from './HeaderRow';
import { IconButton } from './IconButton';
import { SheetModal, type SheetModalProps } from './SheetModal';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { useHasNarrowRows } from './useHasNarrowRows';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useLayout } from './useLayout';
import { useSheet } from './useSheet';

const HANDLE_WIDTH = 36;
const HANDLE_HEIGHT = 4;
const HANDLE_OPACITY = 0.45;

/** More than any phone has. On a tablet, a taller sheet would be half empty. */
const MAX_FULL_HEIGHT = 900;

interface BottomSheetProps extends Omit<SheetModalProps, 'accessibilityLabel'> {
  /** Also names the sheet for screen readers. */
  title: string;
  subtitle?: string;
  /** False when the content shows the title itself. */
  hasHeader?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  isFullHeight?: boolean;
  /** False when the content is a virtualized list, which must not be nested in a scroll view. */
  isScrollable?: boolean;
  /** A new value remounts the content, scrolled to the top: for a sheet with several steps. */
  contentKey?: string;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A modal sheet as tall as its content. Mount it while it is open. */
export function BottomSheet({
  ref,
  title,
  subtitle,
  hasHeader = true,
  footer,
  isFullHeight = false,
  isScrollable = true,
  contentKey,
  contentStyle,
  onClose,
  onCloseRequest,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { sheetRef, closeSheet } = useSheet();
  useImperativeHandle(ref, () => ({ close: closeSheet }), [closeSheet]);

  const maxHeight = useSafeAreaFrame().height - useSafeAreaInsets().top - SPACING.control;
  const keyboardHeight = useKeyboardHeight();
  const { bottomPadding, isNarrow } = useLayout();
  const paddingBottom = Math.max(bottomPadding, keyboardHeight + SPACING.group);
  const fullHeight = Math.min(maxHeight, MAX_FULL_HEIGHT + keyboardHeight);
  const hasNarrowRows = useHasNarrowRows();
  const subtitleText = subtitle ? (
    <Text variant="callout" color="textSecondary">
      {subtitle}
    </Text>
  ) : null;

  return (
    <SheetModal ref={sheetRef} accessibilityLabel={title} onClose={onClose} onCloseRequest={onCloseRequest}>
      <View style={[{ maxHeight, paddingBottom }, isFullHeight && { height: fullHeight }]}>
        <View style={styles.handle} />
        {hasHeader && (
          <HeaderRow
            trailing={
              <IconButton
                icon={X}
                accessibilityLabel="Close"
                background="fill"
                onPress={onCloseRequest ?? closeSheet}
              />
            }
            style={styles.header}
          >
            <Text role="heading" variant={isNarrow ? 'title2' : 'title1'} numberOfLines={2}>
              {title}
            </Text>
            {!hasNarrowRows && subtitleText}
          </HeaderRow>
        )}
        {hasNarrowRows && subtitleText && <View style={styles.wideSubtitle}>{subtitleText}</View>}
        {isScrollable ? (
          <ScrollView
            key={contentKey}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkable, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </SheetModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    width: HANDLE_WIDTH,
    height: HANDLE_HEIGHT,
    alignSelf: 'center',
    marginVertical: SPACING.control,
    borderRadius: RADIUS.round,
    backgroundColor: colors.borderStrong,
    opacity: HANDLE_OPACITY,
  },
  header: { gap: SPACING.group, paddingHorizontal: SPACING.margin, paddingVertical: SPACING.tiny },
  wideSubtitle: { marginTop: -SPACING.tiny, paddingHorizontal: SPACING.margin, paddingBottom: SPACING.tiny },
  content: {
    flexGrow: 1,
    gap: SPACING.group,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.control,
    paddingBottom: SPACING.tiny,
  },
  shrinkable: { flexShrink: 1 },
  footer: { gap: SPACING.control, paddingHorizontal: SPACING.margin, paddingTop: SPACING.group },
}));
