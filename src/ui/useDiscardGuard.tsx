import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';
import { Dialog } from './Dialog';
import { IconCircle } from './IconCircle';

interface DiscardGuardOptions {
  hasChanges: boolean;
  title: string;
  message: string;
  onDiscard: () => void;
}

interface DiscardGuard {
  /** The sheet's `onCloseRequest`. */
  onCloseRequest: (() => void) | undefined;
  /** Render it among the sheet's children. */
  discardDialog: ReactNode;
}

/** Makes a `BottomSheet` ask before it closes with changes. */
export function useDiscardGuard({
  hasChanges,
  title,
  message,
  onDiscard,
}: DiscardGuardOptions): DiscardGuard {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    onCloseRequest: hasChanges ? () => setIsConfirming(true) : undefined,
    discardDialog: isConfirming && (
      <Dialog
        picture={<IconCircle icon={Eraser} />}
        title={title}
        message={message}
        action={{ label: 'Discard', variant: 'destructive', onPress: onDiscard }}
        cancelLabel="Keep editing"
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
