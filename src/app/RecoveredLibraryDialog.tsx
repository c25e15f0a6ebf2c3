import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../ui/Dialog';
import { IconCircle } from '../ui/IconCircle';

export function RecoveredLibraryDialog(): ReactElement | null {
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) return null;
  return (
    <Dialog
      picture={<IconCircle icon={RotateCcw} />}
      title="Opened the last good copy"
      message="The latest save couldn’t be read, so your most recent changes may be missing. Have a quick look before you publish."
      cancelLabel="Continue"
      onClose={() => setIsOpen(false)}
    />
  );
}
