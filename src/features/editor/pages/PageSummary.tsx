import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ICON_SIZE } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/typography';
import { useLayout } from '../../../ui/useLayout';
import { formatCount } from '../../../ui/wording';
import { useEditorSession, useEditorState, usePageQuery } from '../EditorSessionContext';
import { listPageSlides } from '../preview/previewSlides';

/** The row that opens the page's settings, with the heading of the sold-out column. */
export function PageSummary({ pageId }: { pageId: string }): ReactElement | null {
  const { openPanel, showSlide } = useEditorSession();
  const { isLargeText, isNarrow } = useLayout();
  const slideCount = useEditorState(state => listPageSlides(state).length);
  const page = usePageQuery(pageId, ({ items, dwellSeconds }) => ({ itemCount: items.length, dwellSeconds }));
  if (!page) return null;

  function openSettings(): void {
    // A full-screen photo slide would hide the title and the background.
    showSlide(pageId);
    openPanel({ kind: 'pageSettings', shouldFocusTitle: false });
  }

  const facts = [
    page.itemCount > 0 && !isNarrow && formatCount(page.itemCount, 'item'),
    slideCount > 1 ? `${slideCount} slides` : `${page.dwellSeconds} sec`,
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        aria-label={`Page settings, ${facts.join(', ')}`}
        feedback="dim"
        onPress={openSettings}
        style={styles.button}
      >
        <View style={styles.icon}>
          <Icon icon={SlidersHorizontal} size={ICON_SIZE.small} />
        </View>
        <Text variant="label" numberOfLines={1} style={isLargeText && styles.title}>
          Page settings
        </Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.facts}>
          {isLargeText ? null : facts.join(' · ')}
        </Text>
        <Icon icon={ChevronRight} size={ICON_SIZE.tiny} color="textSecondary" />
      </Touchable>
      {page.itemCount > 0 && (
        <Text
          aria-hidden
          variant="caption"
          weight="medium"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          Sold out
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.control, paddingRight: SPACING.margin },
  button: { flex: 1, minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  icon: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
  title: { flexShrink: 1 },
  facts: { flexShrink: 1, marginLeft: SPACING.control, marginRight: SPACING.tiny },
});
