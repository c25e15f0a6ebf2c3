import { createHash, randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import path from 'node:path';
import { DateTime } from 'luxon';
import { hasJpegSignature } from '../../src/domain/image';
import { listImageIds } from '../../src/domain/menuDocument';
import { formatTimestamp } from '../../src/domain/primitives';
import { getScheduleState } from '../../src/domain/schedule';
import { EXTENDED_MENU_CAPABILITY, PROTOCOL_VERSION } from '../../src/protocol/constants';
import type { MenuPayload } from '../../src/protocol/menuPayload';
import type { PlayerInfo } from '../../src/protocol/playerInfo';
import type { Clock } from '../../src/services/Clock';
import { openImageStore, type ImageStore } from './openImageStore';
import { RequestError } from './RequestError';
import { readStateFile, writeStateFile, type AppliedMenu, type StoredState } from './stateFile';

interface DeviceOptions {
  dataDirectory: string;
  /** Defaults to the stored id, or to a random one at the first start. */
  id?: string;
  /** The name until `PUT /name` assigns one. */
  name: string;
  clock: Clock;
  hasExtendedMenu: boolean;
}

interface DeviceEvents {
  /** The name or the menu changed. */
  stateChange: [];
  clockChange: [];
  identify: [];
}

/** The state and rules of one TV, independent of HTTP. */
export class PlayerDevice extends EventEmitter<DeviceEvents> {
  readonly images: ImageStore;
  readonly hasExtendedMenu: boolean;
  private readonly options: DeviceOptions;
  private readonly statePath: string;
  private state: StoredState;
  private clockOffsetMs = 0;

  constructor(options: DeviceOptions) {
    super();
    this.options = options;
    this.hasExtendedMenu = options.hasExtendedMenu;
    this.statePath = path.join(options.dataDirectory, 'state.json');
    this.images = openImageStore(path.join(options.dataDirectory, 'images'), options.clock);

    const storedState = readStateFile(this.statePath);
    const id = options.id ?? storedState?.id ?? `tv-${randomBytes(3).toString('hex')}`;
    this.state = { assignedName: null, appliedMenu: null, ...storedState, id };
    if (id !== storedState?.id) writeStateFile(this.statePath, this.state);
  }

  getTime(): number {
    return this.options.clock.getTime() + this.clockOffsetMs;
  }

  setTime(timeMs: number): void {
    this.clockOffsetMs = timeMs - this.options.clock.getTime();
    this.emit('clockChange');
  }

  getName(): string {
    return this.state.assignedName ?? this.options.name;
  }

  getAppliedMenu(): AppliedMenu | null {
    return this.state.appliedMenu;
  }

  getInfo(): PlayerInfo {
    const payload = this.state.appliedMenu?.payload;
    const schedule = { days: payload?.schedule ?? [], timezone: payload?.timezone ?? 'UTC' };
    const basicInfo: PlayerInfo = {
      id: this.state.id,
      name: this.getName(),
      proto: PROTOCOL_VERSION,
      menuVersion: payload?.menu.version ?? null,
      images: this.images.listHashes(),
      state: getScheduleState(schedule, DateTime.fromMillis(this.getTime())),
    };
    if (!this.hasExtendedMenu) return basicInfo;
    return {
      ...basicInfo,
      capabilities: [EXTENDED_MENU_CAPABILITY],
      menuId: payload?.menu.id ?? null,
      currentTime: formatTimestamp(this.getTime()),
    };
  }

  rename(name: string): void {
    if (name !== this.state.assignedName) this.updateState({ assignedName: name });
  }

  identify(): void {
    this.emit('identify');
  }

  async storeImage(hash: string, bytes: Buffer): Promise<void> {
    if (this.images.hasImage(hash)) throw new RequestError(409, `Image ${hash} is already stored`);
    if (!hasJpegSignature(bytes)) throw new RequestError(400, 'The body has no JPEG signature');
    const bodyHash = createHash('sha256').update(bytes).digest('hex');
    if (bodyHash !== hash) {
      throw new RequestError(400, `The body's SHA-256 is ${bodyHash}, but the path names ${hash}`);
    }
    await this.images.saveImage(hash, bytes);
  }

  /** Replaces the menu, or throws and keeps the previous one. */
  applyMenu(payload: MenuPayload): void {
    const imageHashes = listImageIds(payload.menu);
    const missingHashes = imageHashes.filter(hash => !this.images.hasImage(hash));
    if (missingHashes.length > 0) throw new RequestError(400, `Missing images: ${missingHashes.join(', ')}`);

    this.updateState({ appliedMenu: { payload, appliedAtMs: this.getTime() } });
    this.images.pruneImages(imageHashes);
  }

  private updateState(changes: Partial<StoredState>): void {
    const state = { ...this.state, ...changes };
    writeStateFile(this.statePath, state);
    this.state = state;
    this.emit('stateChange');
  }
}
