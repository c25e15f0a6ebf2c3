import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../../ui/Dialog';
import { IconCircle } from '../../ui/IconCircle';

interface UnsavedHoursGuardProps {
  hasUnsavedChanges: boolean;
  onSave: () => void;
}

/** Asks before any way of leaving the route discards changes: the header, a swipe or Android's Back. */
export function UnsavedHoursGuard({
  hasUnsavedChanges,
  onSave,
}: UnsavedHoursGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const leaveRoute = (): void => navigation.dispatch(blockedAction);

  function saveAndLeave(): void {
    onSave();
    leaveRoute();
  }

  return (
    <Dialog
      picture={<IconCircle icon={Clock} />}
      title="Save these hours?"
      message="The TV keeps its current hours until you publish."
      action={{ label: 'Save hours', onPress: saveAndLeave }}
      secondaryAction={{ label: 'Discard changes', onPress: leaveRoute }}
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
    />
  );
}
