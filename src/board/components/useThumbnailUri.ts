import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import type { ThumbnailRequest } from '../thumbnails/createThumbnailCache';
import { useBoardRuntime } from './BoardContext';

/** A thumbnail that already shows a picture waits this long, so that a run of edits costs one update. */
const UPDATE_DELAY_MS = 200;

/** Returns the URI of the thumbnail, or of the previous one until it is ready. */
export function useThumbnailUri(request: ThumbnailRequest): string | null {
  const { thumbnails } = useBoardRuntime();
  const { clock } = useServices();
  const [uri, setUri] = useState(() => thumbnails.findUri(request.scene));
  const isFirstRequest = useRef(true);

  const loadThumbnail = useEffectEvent((signal: AbortSignal) => {
    thumbnails.loadUri(request, signal).then(
      loadedUri => loadedUri !== null && !signal.aborted && setUri(loadedUri),
      // A failed render must not break a list. The thumbnail keeps its previous picture.
      (error: unknown) => console.warn('Could not render a thumbnail', error),
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    let cancelTimer: (() => void) | undefined;
    if (isFirstRequest.current) loadThumbnail(controller.signal);
    else cancelTimer = clock.startTimer(() => loadThumbnail(controller.signal), UPDATE_DELAY_MS);
    isFirstRequest.current = false;
    return () => {
      cancelTimer?.();
      controller.abort();
    };
  }, [request.scene.contentKey, request.scale, clock]);

  return uri;
}
