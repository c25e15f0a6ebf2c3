import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useLibrary } from '../../store/LibraryContext';
import { announceMessage } from '../../ui/useAnnouncement';
import { createScheduleDraft, getDraftSchedule, type ScheduleDraft } from './scheduleDraft';
import { useDisplaySettings } from './useDisplaySettings';

interface ScheduleDraftState {
  draft: ScheduleDraft;
  hasUnsavedChanges: boolean;
  setDraft(draft: ScheduleDraft): void;
  saveDraft(): void;
}

export function useScheduleDraft(screenId: string): ScheduleDraftState {
  const library = useLibrary();
  const savedDraft = createScheduleDraft(useDisplaySettings(screenId));
  const [draft, setDraft] = useState(savedDraft);
  const schedule = getDraftSchedule(draft);
  return {
    draft,
    hasUnsavedChanges:
      !isEqual(schedule, getDraftSchedule(savedDraft)) || draft.closedMode !== savedDraft.closedMode,
    setDraft,
    saveDraft() {
      library.setSchedule(screenId, schedule);
      library.updateScreen(screenId, { closedMode: draft.closedMode });
      announceMessage('Opening hours saved.');
    },
  };
}
