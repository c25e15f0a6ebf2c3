import * as v from 'valibot';
import { createItemListSchema } from '../domain/menuDocument';
import { menuSchema } from '../domain/menu';
import { menuItemSchema } from '../domain/menuItem';
import { pageSchema } from '../domain/page';
import { createPageListSchema, menuPayloadSchema } from './menuPayload';

const basicItemSchema = v.strictObject(v.omit(menuItemSchema, ['soldOut', 'sizes', 'tags']).entries);

const basicPageSchema = v.strictObject({
  ...v.omit(pageSchema, ['timeWindow']).entries,
  items: createItemListSchema(basicItemSchema),
});

/** The body of `PUT /menu` for a player without the `extendedMenu` capability. Any other field is an error. */
export const basicPayloadSchema = v.strictObject({
  ...v.pick(menuPayloadSchema, ['schedule', 'timezone', 'closedMode']).entries,
  menu: v.strictObject({
    ...v.omit(menuSchema, ['orientation']).entries,
    pages: createPageListSchema(basicPageSchema),
  }),
});

export type BasicItem = v.InferOutput<typeof basicItemSchema>;
export type BasicPage = v.InferOutput<typeof basicPageSchema>;
export type BasicPayload = v.InferOutput<typeof basicPayloadSchema>;
