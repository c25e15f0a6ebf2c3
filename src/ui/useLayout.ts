import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from './tokens';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.3;
const MIN_REGULAR_CONTENT_WIDTH = 320;
const MIN_WIDE_CONTENT_WIDTH = 520;
const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface Layout {
  /** The width between the margins of a route or a sheet. */
  contentWidth: number;
  /** The space to leave under a control at the bottom edge. */
  bottomPadding: number;
  /** The factor by which body text is enlarged, for sizes that must follow it. */
  fontScale: number;
  /** The same for text that is limited to `MAX_COMPACT_FONT_SCALE`. */
  compactFontScale: number;
  /** True above 130% text size, where side-by-side layouts stack. */
  isLargeText: boolean;
  /** True on the narrowest phones, where rows and titles need a compact form. */
  isNarrow: boolean;
  /** True on tablets. */
  isWide: boolean;
  /** True where a decorative picture would push the controls out of view. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentWidth = Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * SPACING.margin;
  const isWide = contentWidth >= MIN_WIDE_CONTENT_WIDTH;
  return {
    contentWidth,
    bottomPadding: Math.max(insets.bottom, isWide ? SPACING.section : SPACING.padding),
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    compactFontScale: Math.min(fontScale, MAX_COMPACT_FONT_SCALE),
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
    isNarrow: contentWidth < MIN_REGULAR_CONTENT_WIDTH,
    isWide,
    isShort: height < MIN_REGULAR_WINDOW_HEIGHT,
  };
}
