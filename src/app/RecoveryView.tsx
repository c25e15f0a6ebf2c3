import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, type ReactElement } from 'react';
import { useLibrary } from '../store/LibraryContext';
import { useSaveStatus } from '../store/useSaveStatus';
import { Button } from '../ui/Button';
import { ProblemView } from './ProblemView';

export function RecoveryView({ onContinue }: { onContinue: () => void }): ReactElement {
  const library = useLibrary();
  const isSaved = useSaveStatus() === 'saved';
  useEffect(() => void library.flushChanges(), [library]);
  return (
    <ProblemView
      icon={LifeBuoy}
      title="Something went wrong"
      message={`Your menus are ${isSaved ? 'saved' : 'still here'}, and your TVs keep playing.`}
    >
      <Button label="Back to my menus" onPress={onContinue} />
    </ProblemView>
  );
}
