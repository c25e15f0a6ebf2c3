import * as v from 'valibot';
import { sha256Schema } from './image';
import { countSchema, createIntegerSchema, idSchema } from './primitives';
import { createTextSchema } from './text';

export const MAX_ITEM_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 160;
export const MAX_SIZE_LABEL_LENGTH = 12;
export const MAX_SIZE_COUNT = 3;
export const MAX_PRICE_CENTS = 999_999_999;

export const DIETARY_TAGS = ['vegetarian', 'vegan', 'glutenFree', 'dairyFree', 'nuts', 'spicy'] as const;
export type DietaryTag = (typeof DIETARY_TAGS)[number];

const priceCentsSchema = v.nullable(createIntegerSchema(0, MAX_PRICE_CENTS));

export const itemSizeSchema = v.object({
  label: createTextSchema(0, MAX_SIZE_LABEL_LENGTH),
  priceCents: priceCentsSchema,
});

export const menuItemSchema = v.object({
  id: idSchema,
  pageId: idSchema,
  order: countSchema,
  name: createTextSchema(1, MAX_ITEM_NAME_LENGTH),
  description: createTextSchema(0, MAX_DESCRIPTION_LENGTH),
  /** The amount times 100 in every currency. Not shown while `sizes` has entries. */
  priceCents: priceCentsSchema,
  imageId: v.nullable(sha256Schema),
  fullScreen: v.boolean(),
  soldOut: v.boolean(),
  sizes: v.pipe(v.array(itemSizeSchema), v.maxLength(MAX_SIZE_COUNT)),
  tags: v.pipe(v.array(v.picklist(DIETARY_TAGS)), v.maxLength(DIETARY_TAGS.length)),
});

export type ItemSize = v.InferOutput<typeof itemSizeSchema>;
export type MenuItem = v.InferOutput<typeof menuItemSchema>;

/** The fields of an item that the owner edits. */
export type ItemFields = Omit<MenuItem, 'id' | 'pageId' | 'order'>;

/** An item that is not stored yet. Omitted fields take `ITEM_DEFAULTS`. */
export type ItemDraft = Pick<ItemFields, 'name'> & Partial<ItemFields>;

export const ITEM_DEFAULTS: Omit<ItemFields, 'name'> = {
  description: '',
  priceCents: null,
  imageId: null,
  fullScreen: false,
  soldOut: false,
  sizes: [],
  tags: [],
};
