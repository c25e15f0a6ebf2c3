import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { IconCircle } from '../ui/IconCircle';
import { ProblemView } from './ProblemView';

interface UnreadableLibraryViewProps {
  onRetry: () => void;
  onStartEmpty: () => void;
}

export function UnreadableLibraryView({ onRetry, onStartEmpty }: UnreadableLibraryViewProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ProblemView
      icon={FileExclamationPoint}
      title="Your menus couldn’t be opened"
      message="Nothing has been changed, and your TVs keep playing. Try again, or start afresh and restore a backup from Settings."
    >
      <Button label="Try again" onPress={onRetry} />
      <Button variant="plain" label="Start with an empty library" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          picture={<IconCircle icon={TriangleAlert} />}
          title="Start with an empty library?"
          message="Your menus and screens won’t appear in the app. The files that couldn’t be opened stay on this phone."
          action={{ label: 'Start empty', variant: 'destructive', onPress: onStartEmpty }}
          cancelLabel="Cancel"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ProblemView>
  );
}
