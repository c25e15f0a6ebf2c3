import type { StyleId } from '../../domain/menu';
import type { BoardStyle } from './BoardStyle';
import { chalkStyle } from './chalk/chalkStyle';
import { linenStyle } from './linen/linenStyle';
import { neonStyle } from './neon/neonStyle';
import { paperStyle } from './paper/paperStyle';
import { slateStyle } from './slate/slateStyle';
import { woodgrainStyle } from './woodgrain/woodgrainStyle';

const BOARD_STYLES: Record<StyleId, BoardStyle> = {
  woodgrain: woodgrainStyle,
  linen: linenStyle,
  chalk: chalkStyle,
  slate: slateStyle,
  paper: paperStyle,
  neon: neonStyle,
};

export function getBoardStyle(styleId: StyleId): BoardStyle {
  return BOARD_STYLES[styleId];
}
