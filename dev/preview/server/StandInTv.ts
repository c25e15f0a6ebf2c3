import { startPlayer, type PlayerOptions, type RunningPlayer } from '../../player/startPlayer';
import type { TvStatus } from '../bridgeProtocol';

/** A stand-in player on loopback with a power switch. Its id, port, data and clock survive a power cut. */
export class StandInTv {
  private isPoweredOn = true;

  private constructor(
    private readonly options: PlayerOptions,
    public player: RunningPlayer,
  ) {}

  static async start(options: Omit<PlayerOptions, 'host' | 'port'>): Promise<StandInTv> {
    return new StandInTv(options, await startPlayer({ ...options, port: 0 }));
  }

  get id(): string {
    return this.player.id;
  }

  async powerOff(): Promise<void> {
    this.isPoweredOn = false;
    await this.player.stop();
  }

  async powerOn(): Promise<void> {
    if (this.isPoweredOn) return;
    const { port, device } = this.player;
    this.player = await startPlayer({ ...this.options, port, startTimeMs: device.getTime() });
    this.isPoweredOn = true;
  }

  getStatus(): TvStatus {
    const { id, url, device } = this.player;
    return { id, url, isPoweredOn: this.isPoweredOn, clockOffsetMs: device.getTime() - Date.now() };
  }
}
