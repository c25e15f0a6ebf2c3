import { useEffect } from 'react';
import type { PayloadMenu } from '../../protocol/menuPayload';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useHaptics } from '../../ui/useHaptics';
import type { SheetText } from './getSheetText';
import { getStateText } from './rowText';
import type { PublishSession } from './usePublishSession';

/** Announces the start and the result of a publish, with the reason for each failure, and plays its haptic. */
export function usePublishFeedback(
  { phase, entries }: PublishSession,
  sheetText: SheetText,
  menu: PayloadMenu,
): void {
  const triggerHaptic = useHaptics();
  const failures = entries
    .filter(entry => phase === 'failed' && entry.state?.status === 'failed')
    .map(({ screen, state }) => `${screen.name}: ${getStateText(state, menu).text}`);

  useAnnouncement(phase === 'choosing' ? null : [sheetText.title, ...failures, sheetText.message].join('\n'));
  useEffect(() => {
    if (phase === 'published') triggerHaptic('success');
    if (phase === 'failed') triggerHaptic('error');
  }, [phase, triggerHaptic]);
}
