import type { ReactElement } from 'react';
import type { MenuDocument } from '../../domain/menuDocument';
import { useLibrary } from '../../store/LibraryContext';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { Dialog } from '../../ui/Dialog';
import { announceMessage } from '../../ui/useAnnouncement';
import { formatCount } from '../../ui/wording';
import { DeleteRefusedDialog } from './DeleteRefusedDialog';
import { MenuPicture } from './MenuPicture';

const PICTURE_WIDTH = 200;

interface DeleteMenuDialogProps {
  menu: MenuDocument;
  onClose(): void;
}

function describeLoss({ pages }: MenuDocument): string {
  const itemCount = pages.flatMap(page => page.items).length;
  const contents = `Its ${formatCount(pages.length, 'page')} and ${formatCount(itemCount, 'item')}`;
  return `${itemCount === 0 ? 'It' : contents} will be removed from this phone. This can’t be undone.`;
}

/** Asks for confirmation, or refuses while the menu is assigned to a screen. */
export function DeleteMenuDialog({ menu, onClose }: DeleteMenuDialogProps): ReactElement {
  const library = useLibrary();
  const [firstScreen, ...otherScreens] = useLibraryQuery(queries =>
    queries.listScreens().filter(screen => screen.assignedMenuId === menu.id),
  );

  function deleteMenu(): void {
    if (library.deleteMenu(menu.id).status === 'deleted') announceMessage(`Deleted ${menu.name}.`);
  }

  if (firstScreen)
    return <DeleteRefusedDialog menu={menu} screens={[firstScreen, ...otherScreens]} onClose={onClose} />;

  return (
    <Dialog
      picture={<MenuPicture menu={menu} width={PICTURE_WIDTH} hasShadow />}
      title={`Delete ${menu.name}?`}
      message={describeLoss(menu)}
      action={{ label: 'Delete menu', variant: 'destructive', onPress: deleteMenu }}
      cancelLabel={`Keep ${menu.name}`}
      onClose={onClose}
    />
  );
}
