import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactElement } from 'react';
import { Dialog } from '../../ui/Dialog';
import { IconCircle } from '../../ui/IconCircle';
import { PublishSessionSheet, type PublishSheetProps } from './PublishSessionSheet';
import { useOutgoingPayload } from './useOutgoingPayload';

/** Chooses screens, sends the menu and shows the results. Mount it while it is open. */
export function PublishSheet(props: PublishSheetProps): ReactElement | null {
  const { menuId, screenId, autoStart, onClose } = props;
  const payload = useOutgoingPayload(menuId, autoStart === 'displaySettings' ? screenId : undefined);

  if (!payload) return null;
  if (payload.menu.pages.length > 0) return <PublishSessionSheet {...props} payload={payload} />;
  return (
    <Dialog
      picture={<IconCircle icon={BookOpenText} />}
      title="Nothing to show yet"
      message={`Add an item, a page title or a photo to ${payload.menu.name}, then publish it.`}
      cancelLabel="Close"
      onClose={onClose}
    />
  );
}
