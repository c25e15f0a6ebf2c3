import Cast from 'lucide-react-native/icons/cast';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { RouteContainer } from '../../ui/RouteContainer';
import { PublishSheet } from '../publish/PublishSheet';
import type { RouteProps } from '../routes';
import { useNetworkStatus } from '../status/useNetworkStatus';
import { useScreenStatus } from '../status/useScreenStatuses';
import { ScheduleForm } from './ScheduleForm';
import { UnpublishedEditsDialog } from './UnpublishedEditsDialog';
import { UnsavedHoursGuard } from './UnsavedHoursGuard';
import { useScheduleDraft } from './useScheduleDraft';

type Step =
  | { kind: 'editing' | 'choosingMenu' | 'finished' }
  | { kind: 'publishing'; menuId: string; autoStart: 'menu' | 'displaySettings' };

export function ScheduleRoute({ navigation, route }: RouteProps<'Schedule'>): ReactElement {
  const { screenId } = route.params;
  const screen = useScreenStatus(screenId);
  const { isAvailable } = useNetworkStatus();
  const { draft, hasUnsavedChanges, setDraft, saveDraft } = useScheduleDraft(screenId);
  const [step, setStep] = useState<Step>({ kind: 'editing' });
  const assignedMenu = screen?.assignedMenu;
  const publishedMenu = screen?.publishedMenu;
  const isPublishable = isAvailable && assignedMenu && screen.isCompatible;

  // Leaving waits for the render after the save, in which the guard no longer blocks it.
  useEffect(() => {
    if (step.kind === 'finished') navigation.goBack();
  }, [step.kind, navigation]);

  function saveHours(): void {
    saveDraft();
    if (!isPublishable) setStep({ kind: 'finished' });
    else if (screen.hasUnpublishedEdits && publishedMenu) setStep({ kind: 'choosingMenu' });
    else setStep({ kind: 'publishing', menuId: assignedMenu.id, autoStart: 'menu' });
  }

  return (
    <RouteContainer
      header={<NavigationHeader title="Opening hours" onBack={navigation.goBack} />}
      footer={
        isPublishable ? (
          <Button label="Save and publish" variant="accent" icon={Cast} onPress={saveHours} />
        ) : (
          <Button label="Save" onPress={saveHours} />
        )
      }
    >
      <ScheduleForm draft={draft} menuId={assignedMenu?.id} onChange={setDraft} />
      <UnsavedHoursGuard hasUnsavedChanges={hasUnsavedChanges} onSave={saveDraft} />
      {step.kind === 'choosingMenu' && assignedMenu && publishedMenu && (
        <UnpublishedEditsDialog
          screen={screen}
          assignedMenu={assignedMenu}
          publishedMenu={publishedMenu}
          onSendMenu={() => setStep({ kind: 'publishing', menuId: assignedMenu.id, autoStart: 'menu' })}
          onSendHours={() =>
            setStep({ kind: 'publishing', menuId: publishedMenu.id, autoStart: 'displaySettings' })
          }
          onClose={() => setStep({ kind: 'editing' })}
        />
      )}
      {step.kind === 'publishing' && (
        <PublishSheet
          menuId={step.menuId}
          screenId={screenId}
          autoStart={step.autoStart}
          onClose={() => setStep({ kind: 'finished' })}
        />
      )}
    </RouteContainer>
  );
}
