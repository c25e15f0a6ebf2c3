import type { ReactElement } from 'react';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { BoardFrame } from '../../ui/BoardFrame';
import { MenuPicture, type MenuPictureProps } from './MenuPicture';

/** A `MenuPicture` that follows a stored menu. The frame is empty once the menu is deleted. */
export function MenuThumbnail({
  menuId,
  ...frameProps
}: Omit<MenuPictureProps, 'menu'> & { menuId: string }): ReactElement {
  const menu = useLibraryQuery(queries => queries.getMenu(menuId));
  return menu ? <MenuPicture menu={menu} {...frameProps} /> : <BoardFrame {...frameProps} />;
}
