import type { ReactElement } from 'react';
import { Dialog } from '../../ui/Dialog';

interface DiscardTextDialogProps {
  message: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardTextDialog({ message, onDiscard, onClose }: DiscardTextDialogProps): ReactElement {
  return (
    <Dialog
      title="Discard what you entered?"
      message={message}
      action={{ label: 'Discard', variant: 'destructive', onPress: onDiscard }}
      cancelLabel="Keep editing"
      onClose={onClose}
    />
  );
}
