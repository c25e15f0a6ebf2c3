import { LRUCache } from 'lru-cache';
import { runInScope } from '../../../src/board/drawing/DisposalScope';
import type { BoardEngine } from '../../../src/board/engine/BoardEngine';
import type { Scene } from '../../../src/board/scenes/Scene';
import type { SceneImage } from './Frame';

/** Holds every slide of most menus, in at most 133 MB. Longer menus are drawn again in each cycle. */
export const MAX_CACHED_IMAGE_COUNT = 16;

/** Resolves to the same object for as long as the image is cached. `scale` is in pixels per board pixel. */
export type RenderScene = (scene: Scene, scale: number) => Promise<SceneImage>;

export function createSceneRenderer(engine: BoardEngine): RenderScene {
  const images = new LRUCache<string, SceneImage>({ max: MAX_CACHED_IMAGE_COUNT });

  async function drawScene(scene: Scene, scale: number): Promise<SceneImage> {
    const { texts } = await engine.loadScene(scene);
    const image = await engine.renderScene(scene, scale);
    return runInScope(scope => {
      const pixels = scope.add(image).readPixels();
      if (!(pixels instanceof Uint8Array))
        throw new Error(`The pixels of ${scene.transitionKey} are unreadable`);
      return {
        width: image.width(),
        height: image.height(),
        pixels,
        texts: texts.map(({ role, text }) => ({ role, text })),
      };
    });
  }

  return async (scene, scale) => {
    const key = `${scale} ${scene.contentKey}`;
    const image = images.get(key) ?? (await drawScene(scene, scale));
    images.set(key, image);
    return image;
  };
}
