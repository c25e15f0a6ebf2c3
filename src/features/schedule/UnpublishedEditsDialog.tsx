import Cast from 'lucide-react-native/icons/cast';
import type { ReactElement } from 'react';
import { Dialog } from '../../ui/Dialog';
import { ScreenThumbnail } from '../publish/ScreenThumbnail';
import type { MenuReference, ScreenStatus } from '../status/ScreenStatus';

const PICTURE_WIDTH = 200;

interface UnpublishedEditsDialogProps {
  screen: ScreenStatus;
  assignedMenu: MenuReference;
  publishedMenu: MenuReference;
  onSendHours: () => void;
  onSendMenu: () => void;
  onClose: () => void;
}

/** Hours reach a TV with a menu, so the owner chooses between the published menu and the edited one. */
export function UnpublishedEditsDialog({
  screen,
  assignedMenu,
  publishedMenu,
  onSendHours,
  onSendMenu,
  onClose,
}: UnpublishedEditsDialogProps): ReactElement {
  const wording =
    assignedMenu.id === publishedMenu.id
      ? {
          title: `Send your changes to ${assignedMenu.name} too?`,
          message: `Your hours are saved. ${assignedMenu.name} has changes that aren’t on ${screen.name} yet.`,
          sendMenuLabel: 'Send hours and changes',
        }
      : {
          title: `Send ${assignedMenu.name} too?`,
          message: `Your hours are saved. ${screen.name} is still playing ${publishedMenu.name}.`,
          sendMenuLabel: `Send hours and ${assignedMenu.name}`,
        };
  return (
    <Dialog
      picture={<ScreenThumbnail screen={screen} width={PICTURE_WIDTH} />}
      title={wording.title}
      message={wording.message}
      action={{ label: wording.sendMenuLabel, variant: 'accent', icon: Cast, onPress: onSendMenu }}
      secondaryAction={{ label: 'Send only the hours', onPress: onSendHours }}
      cancelLabel="Not now"
      onClose={onClose}
    />
  );
}
