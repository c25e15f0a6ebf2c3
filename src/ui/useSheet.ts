import { useCallback, useRef, type RefObject } from 'react';
import type { SheetHandle } from './SheetModal';

/** Returns the `ref` for a `BottomSheet`, and a function that closes that sheet. */
export function useSheet(): { sheetRef: RefObject<SheetHandle | null>; closeSheet: SheetHandle['close'] } {
  const sheetRef = useRef<SheetHandle>(null);
  const closeSheet = useCallback((followUp?: () => void) => sheetRef.current?.close(followUp), []);
  return { sheetRef, closeSheet };
}
