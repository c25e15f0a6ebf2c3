import type { AppliedMenu } from '../stateFile';

/** The player serves the picture's own resources under this path, apart from the protocol. */
export const PICTURE_PATH = '/picture';

/** The data of the `state` event, which the player sends on connection and after every change. */
export interface PictureState {
  name: string;
  /** What to type under "Add by address". */
  address: string;
  appliedMenu: AppliedMenu | null;
  /** The TV's time when the event was sent. */
  currentTimeMs: number;
}
