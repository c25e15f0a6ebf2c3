import type { Frame, SceneImage } from './Frame';

const CROSS_FADE_MS = 600;

function createCanvas({ image, rotation }: Frame): HTMLCanvasElement {
  const { width, height, pixels } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height, ariaHidden: 'true' });
  if (rotation) canvas.dataset.rotation = String(rotation);
  canvas.getContext('2d')?.putImageData(new ImageData(new Uint8ClampedArray(pixels), width, height), 0, 0);
  return canvas;
}

function createTextElement({ role, text }: SceneImage['texts'][number]): HTMLElement {
  return Object.assign(document.createElement(role === 'title' ? 'h1' : 'p'), { textContent: text });
}

/** Fades `frame` in over the previous one, and puts its text in `transcript`. */
export function showFrame(frame: Frame, transcript: HTMLElement): void {
  const coveredCanvases = document.querySelectorAll('canvas');
  const canvas = createCanvas(frame);
  transcript.before(canvas);
  canvas.animate({ opacity: [0, 1] }, frame.kind === 'identify' ? 0 : CROSS_FADE_MS);
  // Animations stall in a hidden tab, and timers do not.
  setTimeout(() => coveredCanvases.forEach(covered => covered.remove()), 2 * CROSS_FADE_MS);

  transcript.dataset.slideKind = frame.kind;
  transcript.replaceChildren(...frame.image.texts.map(createTextElement));
}
