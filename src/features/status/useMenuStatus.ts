import { getMenuStatus, type MenuStatus } from './getMenuStatus';
import { useStatusQuery } from './useStatusQuery';

/** Re-renders only when the status changes, so only the first edit after a publish causes a render. */
export function useMenuStatus(menuId: string): MenuStatus {
  return useStatusQuery(sources => getMenuStatus(sources, menuId));
}
