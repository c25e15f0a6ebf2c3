import type { ReactElement, ReactNode } from 'react';
import { useSaveStatus } from '../store/useSaveStatus';
import { RouteNoticeContext } from '../ui/RouteContainer';
import { useAnnouncement } from '../ui/useAnnouncement';
import { SAVE_FAILURE_TITLE, SaveFailureNotice } from './SaveFailureNotice';

const NOTICE = <SaveFailureNotice />;

/** Puts the notice on every route below it while saving fails. */
export function SaveFailureProvider({ children }: { children: ReactNode }): ReactElement {
  const hasFailed = useSaveStatus() === 'failed';
  useAnnouncement(hasFailed ? SAVE_FAILURE_TITLE : null);
  return <RouteNoticeContext value={hasFailed ? NOTICE : null}>{children}</RouteNoticeContext>;
}
