import { BOARD_BOUNDS } from '../../../src/board/layout/boardGeometry';
import type { Frame } from './Frame';
import { PICTURE_PATH, type PictureState } from './PictureState';
import type { PlaybackInput } from './PlaybackLoop';
import type { WorkerCommand } from './playbackWorker';
import { showFrame } from './showFrame';

/** Scales are multiples of this, so that resizing the window rarely redraws. */
const SCALE_STEP = 1 / 6;

/** Returns the pixels per board pixel that the window shows. Textures have no detail beyond 1. */
function getScale(): number {
  const windowPixels = Math.max(window.innerWidth, window.innerHeight, 1) * window.devicePixelRatio;
  return Math.min(1, Math.ceil(windowPixels / BOARD_BOUNDS.landscape.width / SCALE_STEP) * SCALE_STEP);
}

// Drawing a slide can take seconds, so it runs in a worker and never stalls a cross-fade.
const worker = new Worker(new URL('./playbackWorker.ts', import.meta.url), { type: 'module' });
const transcript = document.body.appendChild(document.createElement('main'));
let input: PlaybackInput | undefined;

function sendCommand(command: WorkerCommand): void {
  worker.postMessage(command);
}

function sendInput(nextInput: PlaybackInput): void {
  input = nextInput;
  sendCommand({ type: 'input', input });
}

worker.addEventListener('message', ({ data }: MessageEvent<Frame>) => showFrame(data, transcript));

// EventSource reconnects by itself, and the player sends its state on every connection.
const events = new EventSource(`${PICTURE_PATH}/events`);
events.addEventListener('identify', () => sendCommand({ type: 'identify' }));
events.addEventListener('state', ({ data }: MessageEvent<string>) => {
  const { currentTimeMs, ...state }: PictureState = JSON.parse(data);
  sendInput({ ...state, clockOffsetMs: currentTimeMs - Date.now(), scale: getScale() });
});

window.addEventListener('resize', () => {
  if (input && input.scale !== getScale()) sendInput({ ...input, scale: getScale() });
});
