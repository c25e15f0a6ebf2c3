import * as v from 'valibot';
import { countSchema, createRangeSchema, idSchema, timestampSchema } from './primitives';
import { createTextSchema } from './text';

export const MAX_MENU_NAME_LENGTH = 40;
export const MAX_PAGES_PER_MENU = 12;
export const MIN_TEXT_SCALE = 0.8;
export const MAX_TEXT_SCALE = 1.6;

export const STYLE_IDS = ['woodgrain', 'linen', 'chalk', 'slate', 'paper', 'neon'] as const;
export type StyleId = (typeof STYLE_IDS)[number];

export const DEFAULT_GLOW: Record<StyleId, number> = {
  woodgrain: 0.25,
  linen: 0.3,
  chalk: 0.35,
  slate: 0.15,
  paper: 0.15,
  neon: 0.65,
};

export const ORIENTATIONS = ['landscape', 'portrait'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export const menuSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, MAX_MENU_NAME_LENGTH),
  styleId: v.picklist(STYLE_IDS),
  textScale: createRangeSchema(MIN_TEXT_SCALE, MAX_TEXT_SCALE),
  glow: createRangeSchema(0, 1),
  orientation: v.picklist(ORIENTATIONS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  version: countSchema,
});

export type Menu = v.InferOutput<typeof menuSchema>;

/** The fields of the Style panel. */
export type MenuAppearance = Pick<Menu, 'styleId' | 'textScale' | 'glow' | 'orientation'>;
