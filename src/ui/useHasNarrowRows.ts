import { useLayout } from './useLayout';

/** True when a row's text does not fit beside its picture, value or control. */
export function useHasNarrowRows(): boolean {
  const { isNarrow, isLargeText } = useLayout();
  return isLargeText || isNarrow;
}
