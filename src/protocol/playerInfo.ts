import * as v from 'valibot';
import { countSchema, idSchema } from '../domain/primitives';
import { EXTENDED_MENU_CAPABILITY, PROTOCOL_VERSION } from './constants';
import type { PayloadForm } from './publishedSnapshot';

/** The reply to `GET /info` in protocol 1. Unknown fields are dropped. */
export const playerInfoSchema = v.object({
  id: idSchema,
  name: v.string(),
  proto: v.literal(PROTOCOL_VERSION),
  /** Null or 0 before the first publish. */
  menuVersion: v.nullable(countSchema),
  images: v.array(v.string()),
  state: v.picklist(['open', 'closed']),
  capabilities: v.optional(v.array(v.string())),
  menuId: v.optional(v.nullable(idSchema)),
  /** The ISO 8601 instant of the TV's clock. */
  currentTime: v.optional(v.string()),
});

/** The reply of a player that speaks another protocol. Only `proto` is required, since the rest may differ. */
export const incompatiblePlayerInfoSchema = v.object({
  proto: v.pipe(v.number(), v.notValue(PROTOCOL_VERSION)),
  id: v.fallback(v.nullable(idSchema), null),
  name: v.fallback(v.string(), ''),
});

/** The TXT record of `_menuboard._tcp`. A service without an `id` is not a player. */
export const txtRecordSchema = v.object({
  id: idSchema,
  name: v.fallback(v.string(), ''),
  proto: v.fallback(v.string(), ''),
  menuVersion: v.fallback(v.string(), ''),
});

export type PlayerInfo = v.InferOutput<typeof playerInfoSchema>;
export type IncompatiblePlayerInfo = v.InferOutput<typeof incompatiblePlayerInfoSchema>;
export type TxtRecord = v.InferOutput<typeof txtRecordSchema>;

/** Returns the form of `PUT /menu` that the player accepts. */
export function getPayloadForm(info: PlayerInfo): PayloadForm {
  return info.capabilities?.includes(EXTENDED_MENU_CAPABILITY) ? 'extended' : 'basic';
}
