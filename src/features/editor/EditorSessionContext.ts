import { useSyncExternalStore } from 'react';
import { findPage, type PageDocument } from '../../domain/menuDocument';
import { createRequiredContext } from '../../services/createRequiredContext';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import type { EditorSession } from './createEditorSession';
import type { EditorState } from './EditorState';

export const [EditorSessionContext, useEditorSession] =
  createRequiredContext<EditorSession>('EditorSessionContext');

/** Re-renders only when the result changes by identity, so `select` must not create objects. */
export function useEditorState<Result>(select: (state: EditorState) => Result): Result {
  const session = useEditorSession();
  return useSyncExternalStore(session.subscribe, () => select(session.getValue()));
}

/** Returns `select` of a page of the edited menu, compared deeply, or undefined once the page is deleted. */
export function usePageQuery<Result>(
  pageId: string,
  select: (page: PageDocument) => Result,
): Result | undefined {
  const { menuId } = useEditorSession();
  return useLibraryQuery(queries => {
    const menu = queries.getMenu(menuId);
    const page = menu && findPage(menu, pageId);
    return page && select(page);
  });
}
