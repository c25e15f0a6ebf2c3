import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MenuDocument } from '../../domain/menuDocument';
import type { StarterId } from '../../domain/starters/createStarterDraft';
import { BOARD_ASPECT_RATIO, SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { MenuPicture } from '../menus/MenuPicture';
import { StarterPicture } from '../menus/StarterPicture';
import { useRecentMenus } from '../menus/useRecentMenus';

const MAX_FAN_WIDTH = 400;

/** Back to front. `width` and `offset` are fractions of the fan's width. A starter fills in for a missing menu. */
const BOARDS: { menuIndex: number; starterId: StarterId; width: number; offset: number; rotation: string }[] =
  [
    { menuIndex: 1, starterId: 'bar', width: 0.54, offset: -0.19, rotation: '-9deg' },
    { menuIndex: 2, starterId: 'restaurant', width: 0.54, offset: 0.19, rotation: '9deg' },
    { menuIndex: 0, starterId: 'pub', width: 0.66, offset: 0, rotation: '0deg' },
  ];
const FAN_HEIGHT_PER_WIDTH = 0.76 / BOARD_ASPECT_RATIO;

function renderPicture(menu: MenuDocument | undefined, starterId: StarterId, width: number): ReactElement {
  return menu ? (
    <MenuPicture menu={menu} width={width} hasShadow />
  ) : (
    <StarterPicture starterId={starterId} width={width} hasShadow />
  );
}

/** The three most recently edited menus, fanned out. */
export function BoardFan(): ReactElement {
  const menus = useRecentMenus();
  const fanWidth = Math.min(useLayout().contentWidth, MAX_FAN_WIDTH);
  return (
    <View aria-hidden style={[styles.fan, { width: fanWidth, height: fanWidth * FAN_HEIGHT_PER_WIDTH }]}>
      {BOARDS.map(({ menuIndex, starterId, width, offset, rotation }) => (
        <View
          key={menuIndex}
          style={[
            styles.board,
            menuIndex > 0 && styles.rearBoard,
            { transform: [{ translateX: offset * fanWidth }, { rotate: rotation }] },
          ]}
        >
          {renderPicture(menus[menuIndex], starterId, Math.round(width * fanWidth))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center' },
  board: { position: 'absolute', top: 0 },
  rearBoard: { top: SPACING.margin },
});
