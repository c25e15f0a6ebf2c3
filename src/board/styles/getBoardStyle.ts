import type { StyleId } from '../../domain/menu';
import type { BoardStyle } from './BoardStyle';
import { woodgrainStyle } from './woodgrain/woodgrainStyle';

const BOARD_STYLES: Record<StyleId, BoardStyle> = {
  woodgrain: woodgrainStyle,
  linen: woodgrainStyle,
  chalk: woodgrainStyle,
  slate: woodgrainStyle,
  paper: woodgrainStyle,
  neon: woodgrainStyle,
};

export function getBoardStyle(styleId: StyleId): BoardStyle {
  return BOARD_STYLES[styleId];
}
