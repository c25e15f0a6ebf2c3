import { useState, type ReactNode } from 'react';
import { DiscardDialog } from './DiscardDialog';

interface DiscardGuardOptions {
  hasChanges: boolean;
  title?: string;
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
      <DiscardDialog
        title={title}
        message={message}
        onDiscard={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
