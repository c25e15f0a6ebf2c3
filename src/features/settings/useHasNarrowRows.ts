import { useLayout } from '../../ui/useLayout';

const MIN_WIDE_ROW_WIDTH = 320;

/** True when a row's title and its value or control do not fit side by side. */
export function useHasNarrowRows(): boolean {
  const { contentWidth, isLargeText } = useLayout();
  return isLargeText || contentWidth < MIN_WIDE_ROW_WIDTH;
}
