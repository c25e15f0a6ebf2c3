import type { PublishContent } from '../../domain/publishJob';
import { formatCount, formatList } from '../../ui/wording';
import type { PublishEntry, PublishSession } from './usePublishSession';

const COUNT_WORDS: Record<number, string> = { 2: 'two', 3: 'three', 4: 'four' };

export interface SheetText {
  title: string;
  message: string | null;
}

function getPublishedText(entries: PublishEntry[], menuName: string, content: PublishContent): SheetText {
  const names = formatList(entries.map(entry => entry.screen.name));
  if (content === 'displaySettings') {
    return { title: 'New hours are live', message: `${names} follows them and keeps playing ${menuName}.` };
  }
  const isClosed = entries.every(entry => entry.screen.scheduleState === 'closed');
  return {
    title: `${menuName} is live`,
    message: isClosed
      ? `It’s on ${names} and shows at opening time.`
      : `It’s showing on ${names} and keeps playing when you leave.`,
  };
}

function describeFailures(failedEntries: PublishEntry[], liveCount: number): string {
  const names = formatList(failedEntries.map(entry => entry.screen.name));
  const isUncertain = failedEntries.some(
    ({ state }) => state?.status === 'failed' && state.isPossiblyApplied,
  );
  if (isUncertain) return `Retry to be sure that it reached ${names}.`;
  if (failedEntries.some(entry => !entry.screen.publishedMenu)) return `Nothing changed on ${names}.`;
  if (failedEntries.length === 1) return `${names} kept its previous menu.`;
  const count = COUNT_WORDS[failedEntries.length] ?? failedEntries.length;
  return `${liveCount > 0 ? `The other ${count}` : 'The TVs'} kept their previous menus.`;
}

function getFailedText(entries: PublishEntry[], subject: string): SheetText {
  const failedEntries = entries.filter(entry => entry.state?.status === 'failed');
  const liveCount = entries.length - failedEntries.length;
  const title =
    liveCount > 0
      ? `Live on ${liveCount} of ${formatCount(entries.length, 'screen')}`
      : `Didn’t send ${subject}`;
  return { title, message: describeFailures(failedEntries, liveCount) };
}

export function getSheetText(session: PublishSession, menuName: string, content: PublishContent): SheetText {
  const includedEntries = session.entries.filter(entry => entry.state !== null);
  const subject = content === 'menu' ? menuName : 'the new hours';
  switch (session.phase) {
    case 'choosing':
      if (!session.isNetworkAvailable) return { title: `Publish ${subject}`, message: null };
      if (session.entries.length === 0)
        return { title: 'No screens yet', message: `Set up a TV to show ${menuName} on.` };
      return { title: `Publish ${subject}`, message: 'Which screens should show it?' };
    case 'sending':
      return { title: `Sending ${subject}…`, message: 'Keep the app open for a few seconds.' };
    case 'published':
      return getPublishedText(includedEntries, menuName, content);
    case 'failed':
      return getFailedText(includedEntries, subject);
  }
}
