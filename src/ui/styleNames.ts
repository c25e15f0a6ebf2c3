import type { StyleId } from '../domain/menu';

export const STYLE_NAMES: Record<StyleId, string> = {
  woodgrain: 'Woodgrain',
  linen: 'Linen',
  chalk: 'Chalk',
  slate: 'Slate',
  paper: 'Paper',
  neon: 'Neon',
};
