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

  /** Returns the function that cancels an asynchronous recording. */
  const recordScene = useEffectEvent((): (() => void) | undefined => {
    idleQueue.postponeTasks();
    const picture = engine.tryRecordScene(scene);
    if (picture) {
      setFrame({ scene, picture });
      return undefined;
    }

    let isCancelled = false;
    engine.recordScene(scene).then(
      loadedPicture => (isCancelled ? loadedPicture.dispose() : setFrame({ scene, picture: loadedPicture })),
      (error: unknown) => console.warn('Could not draw the board', error),
    );
    return () => void (isCancelled = true);
  });

  // A layout effect commits the new picture before the frame in which the scene changed is painted.
  useLayoutEffect(() => recordScene(), [scene.contentKey, scene.transitionKey]);

  return frame;
}
