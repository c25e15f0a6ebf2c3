import { useLayout } from './useLayout';

const MIN_WIDE_ROW_WIDTH = 320;

/** True when a row's text does not fit beside its picture, value or control. */
export function useHasNarrowRows(): boolean {
  const { contentWidth, isLargeText } = useLayout();
  return isLargeText || contentWidth < MIN_WIDE_ROW_WIDTH;
}
