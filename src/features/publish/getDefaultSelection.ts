import type { ScreenStatus } from '../status/ScreenStatus';

/** Returns the screen that the owner came from, else the screens that expect the menu, else a lone screen. */
export function getDefaultSelection(
  screens: ScreenStatus[],
  menuId: string,
  sourceScreenId?: string,
): string[] {
  if (sourceScreenId !== undefined) return [sourceScreenId];
  const expectingScreens = screens.filter(
    screen => screen.assignedMenu?.id === menuId || screen.failedJob?.menuId === menuId,
  );
  return (screens.length === 1 ? screens : expectingScreens).map(screen => screen.id);
}
