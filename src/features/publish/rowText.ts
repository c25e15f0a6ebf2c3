import type { FailedOutcome, PublishFailure, PublishState } from '../../network/publish/publishRun';
import { listBasicLimitations, type BasicLimitation } from '../../protocol/convertToBasicPayload';
import type { MenuPayload, PayloadMenu } from '../../protocol/menuPayload';
import type { ColorToken } from '../../ui/colors';
import { formatList } from '../../ui/wording';
import type { ScreenStatus } from '../status/ScreenStatus';

export interface RowText {
  text: string;
  color: ColorToken;
}

const FAILURE_MESSAGES: Record<PublishFailure, string> = {
  unreachable: 'Unreachable. Is it on?',
  protocolMismatch: 'Update the TV app first',
  timeout: 'Took too long. Check the Wi-Fi.',
  connectionFailed: 'Failed to send. Check the Wi-Fi.',
  rejected: 'The TV refused it. Restart the TV app.',
  invalidReply: 'Unexpected answer. Restart the TV app.',
  imageMissing: 'A photo is missing. Add it again.',
  nothingToShow: 'Nothing to show. Everything is sold out.',
  invalidPayload: 'Couldn’t prepare it. Restart Menu Board.',
  stopped: 'Stopped',
  networkLost: 'Wi-Fi dropped. Reconnect and retry.',
};

const LIMITATION_NAMES: Record<BasicLimitation, string> = {
  timeWindows: 'page times',
  portrait: 'portrait',
  longText: 'text past 160 characters',
};

function getFailureMessage({ reason, imageId }: FailedOutcome, { pages }: PayloadMenu): string {
  const item = pages.flatMap(page => page.items).find(candidate => candidate.imageId === imageId);
  const subject = item?.name ?? pages.find(page => page.backgroundImageId === imageId)?.title;
  return subject ? `The photo for ${subject} is missing. Add it again.` : FAILURE_MESSAGES[reason];
}

/** Describes a screen's part in a publish that has started. */
export function getStateText(state: PublishState | null, menu: PayloadMenu): RowText {
  if (state === null) return { text: 'Not included', color: 'textSecondary' };
  if (state.status === 'done') return { text: 'Live now', color: 'success' };
  if (state.status === 'failed') return { text: getFailureMessage(state, menu), color: 'danger' };
  if (state.status === 'queued' || state.progress.step === 'connecting') {
    return { text: 'Connecting…', color: 'textSecondary' };
  }
  const { progress } = state;
  const text =
    progress.step === 'image'
      ? `Sending photo ${progress.imageIndex + 1} of ${progress.imageCount}`
      : 'Sending the menu';
  return { text, color: 'textSecondary' };
}

function describeCurrentMenu(
  { publishedMenu, isSaved }: ScreenStatus,
  menuId: string,
  isSelected: boolean,
): string {
  if (!publishedMenu) return isSaved ? 'No menu yet' : 'New TV';
  return isSelected && publishedMenu.id !== menuId ? `Replaces ${publishedMenu.name}` : publishedMenu.name;
}

function findWarning(screen: ScreenStatus, menuId: string): string | null {
  if (screen.failedJob?.menuId === menuId) return 'Last publish didn’t finish';
  return screen.isOutOfDate && screen.publishedMenu?.id === menuId ? 'Out of date' : null;
}

/** Describes a screen in the checklist: what it shows, then anything that the owner should know first. */
export function listChoiceTexts(screen: ScreenStatus, isSelected: boolean, payload: MenuPayload): RowText[] {
  if (!screen.isCompatible) return [{ text: FAILURE_MESSAGES.protocolMismatch, color: 'textSecondary' }];

  const menuId = payload.menu.id;
  const warning = screen.connection === 'unknown' ? null : findWarning(screen, menuId);
  const parts = [
    describeCurrentMenu(screen, menuId, isSelected),
    warning,
    screen.connection === 'offline' && 'Offline',
  ];
  const texts: RowText[] = [
    { text: parts.filter(Boolean).join(' · '), color: warning ? 'accentText' : 'textSecondary' },
  ];

  const limitations = screen.form === 'basic' ? listBasicLimitations(payload) : [];
  if (limitations.length > 0) {
    const names = formatList(limitations.map(limitation => LIMITATION_NAMES[limitation]));
    texts.push({ text: `Can’t show ${names}`, color: 'accentText' });
  }
  if (screen.duplicateAddress) {
    texts.push({
      text: `Two TVs answer as this screen. Sends to ${screen.address.host}.`,
      color: 'accentText',
    });
  }
  return texts;
}
