import { loadMenuSlides } from '../../../src/board/scenes/loadMenuSlides';
import { systemClock } from '../../../src/services/Clock';
import { createBrowserBoardEngine } from './createBrowserBoardEngine';
import { createSceneRenderer } from './createSceneRenderer';
import { PlaybackLoop, type PlaybackInput } from './PlaybackLoop';

export type WorkerCommand = { type: 'input'; input: PlaybackInput } | { type: 'identify' };

const enginePromise = createBrowserBoardEngine();
let loop: PlaybackLoop | undefined;

self.addEventListener('message', async ({ data: command }: MessageEvent<WorkerCommand>) => {
  const engine = await enginePromise;
  if (command.type === 'identify') return loop?.identify();
  if (loop) return loop.setInput(command.input);
  loop = new PlaybackLoop(command.input, {
    clock: systemClock,
    loadSlides: ({ menu, locale }) => loadMenuSlides(engine, menu, locale),
    renderScene: createSceneRenderer(engine),
    showFrame: frame => self.postMessage(frame),
    reportError: console.error,
  });
});
