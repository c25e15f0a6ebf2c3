import type { ReactElement } from 'react';
import type { MenuDocument } from '../../domain/menuDocument';
import { ExportSheet } from '../export/ExportSheet';
import { NewMenuSheet } from '../newMenu/NewMenuSheet';
import { PublishSheet } from '../publish/PublishSheet';
import { DeleteMenuDialog } from './DeleteMenuDialog';
import { MenuActionsSheet } from './MenuActionsSheet';
import { RenameMenuSheet } from './RenameMenuSheet';

export type SheetRequest =
  | { kind: 'newMenu'; initialMode: 'blank' | 'starter' | 'import' }
  | { kind: 'actions' | 'publish' | 'rename' | 'export' | 'delete'; menu: MenuDocument };

interface LibrarySheetProps {
  request: SheetRequest;
  /** Receives the next sheet, or null when this one has closed. */
  onChange(request: SheetRequest | null): void;
  onMenuCreated(menuId: string): void;
}

/** The one sheet that is open over the library. */
export function LibrarySheet({ request, onChange, onMenuCreated }: LibrarySheetProps): ReactElement {
  const onClose = (): void => onChange(null);
  switch (request.kind) {
    case 'newMenu':
      return <NewMenuSheet initialMode={request.initialMode} onCreated={onMenuCreated} onClose={onClose} />;
    case 'actions':
      return (
        <MenuActionsSheet
          menu={request.menu}
          onShowSheet={kind => onChange({ ...request, kind })}
          onClose={onClose}
        />
      );
    case 'publish':
      return <PublishSheet menuId={request.menu.id} onClose={onClose} />;
    case 'rename':
      return <RenameMenuSheet menuId={request.menu.id} onClose={onClose} />;
    case 'export':
      return <ExportSheet menu={request.menu} onClose={onClose} />;
    case 'delete':
      return <DeleteMenuDialog menu={request.menu} onClose={onClose} />;
  }
}
