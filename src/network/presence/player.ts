import type { ScheduleState } from '../../domain/schedule';
import { MAX_SCREEN_NAME_LENGTH } from '../../domain/screen';
import { normalizeText } from '../../domain/text';
import { MS_PER_MINUTE } from '../../domain/weekTime';
import type { PlayerInfo } from '../../protocol/playerInfo';
import type { PayloadForm } from '../../protocol/publishedSnapshot';
import type { PlayerAddress } from '../client/playerAddress';

const MAX_CLOCK_OFFSET_MS = 2 * MS_PER_MINUTE;
const DEFAULT_PLAYER_NAME = 'TV';

/** What a TV said about itself in its last `/info` reply. */
interface PlayerReport {
  state: ScheduleState;
  menuVersion: number | null;
  /** Undefined if the player does not report it. */
  menuId: string | null | undefined;
  /** How far the TV's clock is ahead of the phone's. Null within two minutes, or if it is not reported. */
  clockOffsetMinutes: number | null;
}

/** What the app has learned about a TV since launch. Not stored. */
export interface Player {
  id: string;
  /** The TV's own name, made valid as a screen name. */
  name: string;
  address: PlayerAddress;
  isOnline: boolean;
  isAdvertised: boolean;
  isCompatible: boolean;
  /** Null until the TV has answered. */
  form: PayloadForm | null;
  report: PlayerReport | null;
  /** Another address that answers with the same id. */
  duplicateAddress: PlayerAddress | null;
}

export function createPlayer(id: string, address: PlayerAddress): Player {
  return {
    id,
    name: DEFAULT_PLAYER_NAME,
    address,
    isOnline: false,
    isAdvertised: false,
    isCompatible: true,
    form: null,
    report: null,
    duplicateAddress: null,
  };
}

/** Returns an untrusted name as a valid screen name. */
export function sanitizePlayerName(name: string): string {
  const codePoints = Array.from(normalizeText(name).slice(0, 2 * MAX_SCREEN_NAME_LENGTH));
  return codePoints.slice(0, MAX_SCREEN_NAME_LENGTH).join('').trim() || DEFAULT_PLAYER_NAME;
}

export function createPlayerReport(info: PlayerInfo, phoneTime: number): PlayerReport {
  // A missing or malformed time gives NaN, which fails the comparison.
  const offsetMs = Date.parse(info.currentTime ?? '') - phoneTime;
  const clockOffsetMinutes =
    Math.abs(offsetMs) > MAX_CLOCK_OFFSET_MS ? Math.round(offsetMs / MS_PER_MINUTE) : null;
  return { state: info.state, menuVersion: info.menuVersion, menuId: info.menuId, clockOffsetMinutes };
}
