import * as v from 'valibot';
import { sha256Schema } from './image';
import type { ItemDraft } from './menuItem';
import { countSchema, createIntegerSchema, idSchema } from './primitives';
import { createTextSchema } from './text';
import { timeWindowSchema } from './timeWindow';

export const MAX_PAGE_TITLE_LENGTH = 40;
export const MAX_ITEMS_PER_PAGE = 30;
export const MIN_DWELL_SECONDS = 5;
export const MAX_DWELL_SECONDS = 300;

export const dwellSecondsSchema = createIntegerSchema(MIN_DWELL_SECONDS, MAX_DWELL_SECONDS);

export const pageSchema = v.object({
  id: idSchema,
  menuId: idSchema,
  order: countSchema,
  title: createTextSchema(0, MAX_PAGE_TITLE_LENGTH),
  backgroundImageId: v.nullable(sha256Schema),
  dwellSeconds: dwellSecondsSchema,
  timeWindow: v.nullable(timeWindowSchema),
});

export type Page = v.InferOutput<typeof pageSchema>;

/** The fields of a page that the owner edits. */
export type PageFields = Omit<Page, 'id' | 'menuId' | 'order'>;

/** A page that is not stored yet: from a starter, an import or a duplicate. */
export type PageDraft = Pick<PageFields, 'title'> & Partial<PageFields> & { items: ItemDraft[] };
