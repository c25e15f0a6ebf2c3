import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

const LARGE_TEXT_FONT_SCALE = 1.3;

interface Layout {
  /** The width between the margins of a route or a sheet. */
  contentWidth: number;
  /** The space to leave under a control at the bottom edge. */
  bottomPadding: number;
  /** True above 130% text size, where side-by-side layouts stack. */
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    contentWidth: Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * SPACING.margin,
    bottomPadding: Math.max(insets.bottom, SPACING.padding),
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
  };
}
