import type { SkPicture } from '@shopify/react-native-skia';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import type { Scene } from '../scenes/Scene';
import { useBoardRuntime } from './BoardContext';

/** A scene that is recorded and ready to show. */
export interface SceneFrame {
  scene: Scene;
  picture: SkPicture;
}

/** Returns the recorded scene. While a scene's fonts or photos load, it returns the previous frame. */
export function useSceneFrame(scene: Scene): SceneFrame | null {
  const { engine, idleQueue } = useBoardRuntime();
  const [frame, setFrame] = useState<SceneFrame | null>(null);

  const recordScene = useEffectEvent((signal: AbortSignal) => {
    idleQueue.postponeTasks();
    const picture = engine.tryRecordScene(scene);
    if (picture) return setFrame({ scene, picture });
    engine.recordScene(scene).then(
      loadedPicture =>
        signal.aborted ? loadedPicture.dispose() : setFrame({ scene, picture: loadedPicture }),
      (error: unknown) => console.warn('Could not draw the board', error),
    );
  });

  // A layout effect commits the new picture before the frame in which the scene changed is painted.
  useLayoutEffect(() => {
    const controller = new AbortController();
    recordScene(controller.signal);
    return () => controller.abort();
  }, [scene.contentKey, scene.transitionKey]);

  return frame;
}
