import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { Dialog } from './Dialog';
import { IconCircle } from './IconCircle';

interface DiscardDialogProps {
  title?: string;
  message: string;
  discardLabel?: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({
  title = 'Discard what you entered?',
  message,
  discardLabel = 'Discard',
  onDiscard,
  onClose,
}: DiscardDialogProps): ReactElement {
  return (
    <Dialog
      picture={<IconCircle icon={Eraser} />}
      title={title}
      message={message}
      action={{ label: discardLabel, variant: 'destructive', onPress: onDiscard }}
      cancelLabel="Keep editing"
      onClose={onClose}
    />
  );
}
