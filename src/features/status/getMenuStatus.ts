import type { PayloadForm } from '../../protocol/publishedSnapshot';
import { getScreenForm, isScreenOutOfDate, type StatusSources } from './statusQueries';

export interface MenuStatus {
  /** The screens to which this menu was last published. */
  liveScreenNames: string[];
  /** The screens that prevent the menu's deletion. */
  assignedScreenNames: string[];
  /** Whether any assigned screen is out of date. */
  isOutOfDate: boolean;
  /** The form that the preview draws: `basic` if every assigned screen is a basic player. */
  previewForm: PayloadForm;
}

export function getMenuStatus(sources: StatusSources, menuId: string): MenuStatus {
  const screens = sources.queries.listScreens();
  const liveScreens = screens.filter(
    screen => sources.queries.getSnapshot(screen.id)?.payload.menu.id === menuId,
  );
  const assignedScreens = screens.filter(screen => screen.assignedMenuId === menuId);
  const isBasic =
    assignedScreens.length > 0 && assignedScreens.every(screen => getScreenForm(screen) === 'basic');
  return {
    liveScreenNames: liveScreens.map(screen => screen.name),
    assignedScreenNames: assignedScreens.map(screen => screen.name),
    isOutOfDate: assignedScreens.some(screen => isScreenOutOfDate(sources, screen)),
    previewForm: isBasic ? 'basic' : 'extended',
  };
}
