import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { MenuDocument } from '../../domain/menuDocument';
import { sortByLastEdit } from '../../domain/sortByLastEdit';
import { useLibrary } from '../../store/LibraryContext';

/**
 * Returns the menus, the most recently edited first. The result follows the library only while the route has
 * focus, so a keystroke in the editor does not render the list or its thumbnails.
 */
export function useRecentMenus(): MenuDocument[] {
  const library = useLibrary();
  const [menus, setMenus] = useState(library.listMenus);

  useFocusEffect(
    useCallback(() => {
      const readMenus = (): void => setMenus(library.listMenus());
      readMenus();
      return library.subscribe(readMenus);
    }, [library]),
  );

  return useMemo(() => sortByLastEdit(menus), [menus]);
}
