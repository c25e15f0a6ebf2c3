import type { MenuDocument } from '../../domain/menuDocument';
import type { WindowFrame } from '../routes';

/** The callbacks are the same for every card, so that a card renders again only when its menu changes. */
export interface MenuCardProps {
  menu: MenuDocument;
  width: number;
  onOpen(menuId: string, thumbnailFrame?: WindowFrame): void;
  onShowSheet(kind: 'publish' | 'actions', menu: MenuDocument): void;
}
