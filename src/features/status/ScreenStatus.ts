import type { Menu } from '../../domain/menu';
import type { PublishContent } from '../../domain/publishJob';
import type { ScheduleState } from '../../domain/schedule';
import type { PlayerAddress } from '../../network/client/playerAddress';
import type { PayloadForm } from '../../protocol/publishedSnapshot';

export type MenuReference = Pick<Menu, 'id' | 'name'>;

export interface FailedJob {
  menuId: string;
  menuName: string;
  content: PublishContent;
}

/** A saved screen or a newly found TV, with everything that the store and the network know about it. */
export interface ScreenStatus {
  id: string;
  name: string;
  address: PlayerAddress;
  /** False for a newly found TV. */
  isSaved: boolean;
  /** `unknown` while the phone has no local network. */
  connection: 'online' | 'offline' | 'unknown';
  /** From the TV while it is online, else from the published schedule. */
  scheduleState: ScheduleState;
  /** False if the TV speaks another protocol. */
  isCompatible: boolean;
  form: PayloadForm;
  /** The address of a second TV that answers with this id. */
  duplicateAddress: PlayerAddress | null;
  /** How far the TV's clock is ahead, or behind if negative. Null unless it is wrong. */
  clockOffsetMinutes: number | null;
  assignedMenu: MenuReference | null;
  /** The menu of the published snapshot. It may have been deleted from the library since. */
  publishedMenu: MenuReference | null;
  lastPublishedAt: string | null;
  isOutOfDate: boolean;
  /** Whether the assigned menu is another than the published one, or has been edited since. */
  hasUnpublishedEdits: boolean;
  /** Whether the TV reports that it holds no menu, as after a reset. */
  isPlayerEmpty: boolean;
  /** The last publish if it failed, the owner did not stop it, and it can be retried. */
  failedJob: FailedJob | null;
}
