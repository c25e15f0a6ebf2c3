import type { BoardSlide } from '../../../src/board/scenes/BoardSlide';
import { createIdentifyScene } from '../../../src/board/scenes/createIdentifyScene';
import { createPlaybackScene } from '../../../src/board/scenes/createPlaybackScene';
import { createWaitingScene } from '../../../src/board/scenes/createWaitingScene';
import type { Scene } from '../../../src/board/scenes/Scene';
import { getPlaybackState } from '../../../src/domain/getPlaybackState';
import type { MenuPayload } from '../../../src/protocol/menuPayload';
import type { Clock } from '../../../src/services/Clock';
import type { RenderScene } from './createSceneRenderer';
import type { Frame, SlideKind } from './Frame';
import type { PictureState } from './PictureState';

const IDENTIFY_FLASH_COUNT = 3;
const IDENTIFY_PHASE_MS = 1000;
const RETRY_DELAY_MS = 2000;
const WAITING_STEP_MS = 60_000;

export interface PlaybackInput extends Omit<PictureState, 'currentTimeMs'> {
  /** The TV's time minus the time of `clock`. */
  clockOffsetMs: number;
  /** Pixels per board pixel. */
  scale: number;
}

interface PlaybackDependencies {
  clock: Clock;
  loadSlides(payload: MenuPayload): Promise<BoardSlide[]>;
  renderScene: RenderScene;
  showFrame(frame: Frame): void;
  reportError(error: unknown): void;
}

interface PlaybackStep {
  kind: SlideKind;
  scene: Scene;
  /** On `clock`. */
  endTimeMs: number;
}

/**
 * Shows what the TV's state and time call for, indefinitely. It draws one scene at a time and shows only
 * finished images, so a slow computer shows a slide late but never half drawn, and no work piles up.
 */
export class PlaybackLoop {
  private readonly dependencies: PlaybackDependencies;
  private input: PlaybackInput;
  private shownFrame: Frame | null = null;
  private isIdentifyPending = false;
  private interruption = new AbortController();

  constructor(input: PlaybackInput, dependencies: PlaybackDependencies) {
    this.input = input;
    this.dependencies = dependencies;
    void this.runLoop();
  }

  setInput(input: PlaybackInput): void {
    this.input = input;
    this.interruption.abort();
  }

  identify(): void {
    this.isIdentifyPending = true;
    this.interruption.abort();
  }

  private async runLoop(): Promise<never> {
    for (;;) {
      this.interruption = new AbortController();
      try {
        if (this.isIdentifyPending) await this.flashName(this.input);
        else await this.playUntilInterrupted(this.input, this.interruption.signal);
      } catch (error) {
        this.dependencies.reportError(error);
        await this.waitForDuration(RETRY_DELAY_MS, this.interruption.signal);
      }
    }
  }

  private async playUntilInterrupted(input: PlaybackInput, signal: AbortSignal): Promise<void> {
    const { clock, loadSlides, renderScene } = this.dependencies;
    const slides = input.appliedMenu ? await loadSlides(input.appliedMenu.payload) : [];
    while (!signal.aborted) {
      const { kind, scene, endTimeMs } = getPlaybackStep(input, slides, clock.getTime());
      await this.showScene(kind, scene, input);
      // The zero delay lets messages that arrived during drawing interrupt the loop.
      await this.waitForDuration(0, signal);
      if (!signal.aborted && clock.getTime() < endTimeMs) {
        await renderScene(getPlaybackStep(input, slides, endTimeMs).scene, input.scale);
      }
      await this.waitForDuration(endTimeMs - clock.getTime(), signal);
    }
  }

  private async flashName(input: PlaybackInput): Promise<void> {
    const orientation = input.appliedMenu?.payload.menu.orientation ?? 'landscape';
    this.isIdentifyPending = false;
    for (let phase = 0; phase < 2 * IDENTIFY_FLASH_COUNT && !this.isIdentifyPending; phase++) {
      await this.showScene('identify', createIdentifyScene(input.name, orientation, phase % 2 === 1), input);
      await this.waitForDuration(IDENTIFY_PHASE_MS);
    }
  }

  private async showScene(kind: SlideKind, scene: Scene, input: PlaybackInput): Promise<void> {
    const image = await this.dependencies.renderScene(scene, input.scale);
    const payload = input.appliedMenu?.payload;
    const rotation = payload && scene.orientation === 'portrait' ? payload.portraitRotation : null;
    if (image === this.shownFrame?.image && rotation === this.shownFrame.rotation) return;
    this.shownFrame = { kind, image, rotation };
    this.dependencies.showFrame(this.shownFrame);
  }

  /** Resolves after `durationMs`, or as soon as `signal` is aborted. */
  private waitForDuration(durationMs: number, signal?: AbortSignal): Promise<void> {
    if (signal?.aborted) return Promise.resolve();
    return new Promise(resolve => {
      const cancelTimer = this.dependencies.clock.startTimer(finishDelay, Math.max(0, durationMs));
      signal?.addEventListener('abort', finishDelay);

      function finishDelay(): void {
        cancelTimer();
        signal?.removeEventListener('abort', finishDelay);
        resolve();
      }
    });
  }
}

function getPlaybackStep(input: PlaybackInput, slides: BoardSlide[], timeMs: number): PlaybackStep {
  const { name, address, appliedMenu, clockOffsetMs } = input;
  if (!appliedMenu) {
    return { kind: 'waiting', scene: createWaitingScene(name, address), endTimeMs: timeMs + WAITING_STEP_MS };
  }
  const tvTimeMs = timeMs + clockOffsetMs;
  const state = getPlaybackState({ ...appliedMenu, slides }, tvTimeMs);
  const scene = createPlaybackScene(appliedMenu.payload, slides, state, tvTimeMs);
  return { kind: state.kind, scene, endTimeMs: timeMs + state.remainingMs };
}
