import * as v from 'valibot';
import { MAX_PAGES_PER_MENU, menuSchema } from '../domain/menu';
import { createItemListSchema } from '../domain/menuDocument';
import { itemSizeSchema, MAX_SIZE_COUNT, menuItemSchema } from '../domain/menuItem';
import { pageSchema } from '../domain/page';
import { localeSchema } from '../domain/priceFormat';
import { scheduleDaysSchema, timezoneSchema } from '../domain/schedule';
import { closedModeSchema, portraitRotationSchema } from '../domain/screen';
import { createTextSchema } from '../domain/text';

const MAX_PRICE_TEXT_LENGTH = 40;

/** Null exactly when `priceCents` is null. */
const priceTextSchema = v.nullable(createTextSchema(1, MAX_PRICE_TEXT_LENGTH));

export const payloadSizeSchema = v.object({ ...itemSizeSchema.entries, priceText: priceTextSchema });

export const payloadItemSchema = v.object({
  ...menuItemSchema.entries,
  priceText: priceTextSchema,
  sizes: v.pipe(v.array(payloadSizeSchema), v.maxLength(MAX_SIZE_COUNT)),
});

export function createPageListSchema<Input, Page>(
  schema: v.GenericSchema<Input, Page>,
): v.GenericSchema<Input[], Page[]> {
  return v.pipe(v.array(schema), v.nonEmpty(), v.maxLength(MAX_PAGES_PER_MENU));
}

export const payloadPageSchema = v.object({
  ...pageSchema.entries,
  items: createItemListSchema(payloadItemSchema),
});

export const payloadMenuSchema = v.object({
  ...menuSchema.entries,
  pages: createPageListSchema(payloadPageSchema),
});

/** The body of `PUT /menu` for a player with the `extendedMenu` capability, and the input of the board. */
export const menuPayloadSchema = v.object({
  menu: payloadMenuSchema,
  schedule: scheduleDaysSchema,
  timezone: timezoneSchema,
  closedMode: closedModeSchema,
  locale: localeSchema,
  portraitRotation: portraitRotationSchema,
});

export type PayloadItem = v.InferOutput<typeof payloadItemSchema>;
export type PayloadPage = v.InferOutput<typeof payloadPageSchema>;
export type PayloadMenu = v.InferOutput<typeof payloadMenuSchema>;
export type MenuPayload = v.InferOutput<typeof menuPayloadSchema>;
