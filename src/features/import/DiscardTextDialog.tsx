import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { Dialog } from '../../ui/Dialog';
import { IconCircle } from '../../ui/IconCircle';

interface DiscardTextDialogProps {
  message: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardTextDialog({ message, onDiscard, onClose }: DiscardTextDialogProps): ReactElement {
  return (
    <Dialog
      picture={<IconCircle icon={Eraser} />}
      title="Discard what you entered?"
      message={message}
      action={{ label: 'Discard', variant: 'destructive', onPress: onDiscard }}
      cancelLabel="Keep editing"
      onClose={onClose}
    />
  );
}
