import type { ReactElement } from 'react';
import { useLibrary } from '../../store/LibraryContext';
import { RenameSheet } from '../../ui/RenameSheet';
import { getMenuNameMessage } from './getMenuNameMessage';

interface RenameMenuSheetProps {
  menuId: string;
  onClose(): void;
}

export function RenameMenuSheet({ menuId, onClose }: RenameMenuSheetProps): ReactElement {
  const library = useLibrary();
  return (
    <RenameSheet
      title="Rename menu"
      initialName={library.getMenu(menuId)?.name ?? ''}
      getNameError={name => getMenuNameMessage(name, library.listOtherMenuNames(menuId))}
      onSave={name => library.renameMenu(menuId, name)}
      onClose={onClose}
    />
  );
}
