import { useEffect, useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useLibrary } from '../../store/LibraryContext';
import { RouteContainer } from '../../ui/RouteContainer';
import { createPhotoImporter } from '../photos/createPhotoImporter';
import type { RouteProps } from '../routes';
import { createEditorSession } from './createEditorSession';
import { EditorHeader } from './EditorHeader';
import { EditorPanels } from './EditorPanels';
import { EditorSessionContext } from './EditorSessionContext';
import { PreviewArea } from './preview/PreviewArea';

/** Subscribes to no menu data: a keystroke re-renders only the form, the edited row and the preview. */
export function MenuEditorRoute({ route, navigation }: RouteProps<'MenuEditor'>): ReactElement {
  const { menuId, thumbnailFrame } = route.params;
  const services = useServices();
  const library = useLibrary();
  const session = useMemo(
    () => createEditorSession(library, menuId, createPhotoImporter(services, library)),
    [library, menuId, services],
  );
  const isFormOpen = useSyncExternalStore(session.subscribe, () => session.getValue().panel.kind === 'item');

  useEffect(() => session.observeMenu(), [session]);
  // A back swipe would discard a new item that has no name yet.
  useEffect(() => {
    if (!isFormOpen) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isFormOpen]);

  return (
    <EditorSessionContext value={session}>
      <RouteContainer
        background="previewBackground"
        isScrollable={false}
        header={!isFormOpen && <EditorHeader />}
      >
        <PreviewArea thumbnailFrame={thumbnailFrame} />
        <EditorPanels />
      </RouteContainer>
    </EditorSessionContext>
  );
}
