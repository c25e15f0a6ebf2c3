import { useMemo } from 'react';
import { createDefaultDisplaySettings } from '../../domain/screen';
import { buildMenuPayload } from '../../protocol/buildMenuPayload';
import type { MenuPayload } from '../../protocol/menuPayload';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { usePriceFormat } from '../usePriceFormat';

/** The sheet shows the menu alone, so the hours in its payload do not matter. */
const ANY_DISPLAY_SETTINGS = createDefaultDisplaySettings('UTC');

/** Returns the menu as it would be sent, or the snapshot of `snapshotScreenId` if that is given. */
export function useOutgoingPayload(menuId: string, snapshotScreenId?: string): MenuPayload | undefined {
  const priceFormat = usePriceFormat();
  const menu = useLibraryQuery(queries => queries.getMenu(menuId));
  const snapshot = useLibraryQuery(queries =>
    snapshotScreenId ? queries.getSnapshot(snapshotScreenId) : undefined,
  );
  return useMemo(
    () => snapshot?.payload ?? (menu && buildMenuPayload(menu, priceFormat, ANY_DISPLAY_SETTINGS)),
    [snapshot, menu, priceFormat],
  );
}
