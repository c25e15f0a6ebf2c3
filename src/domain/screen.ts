import * as v from 'valibot';
import { countSchema, createIntegerSchema, idSchema, timestampSchema } from './primitives';
import type { Schedule } from './schedule';
import { createTextSchema } from './text';

export const MAX_SCREEN_NAME_LENGTH = 30;
export const MAX_PORT = 65535;

export const screenNameSchema = createTextSchema(1, MAX_SCREEN_NAME_LENGTH);
export const portSchema = createIntegerSchema(1, MAX_PORT);
export const closedModeSchema = v.picklist(['slide', 'blank']);
export const portraitRotationSchema = v.picklist([90, 270]);

export const screenSchema = v.object({
  /** The player's device id. */
  id: idSchema,
  name: screenNameSchema,
  host: v.pipe(v.string(), v.nonEmpty()),
  port: portSchema,
  lastSeenAt: timestampSchema,
  online: v.boolean(),
  assignedMenuId: v.nullable(idSchema),
  publishedVersion: v.nullable(countSchema),
  lastPublishedAt: v.nullable(timestampSchema),
  closedMode: closedModeSchema,
  portraitRotation: portraitRotationSchema,
  /** Whether the player listed the `extendedMenu` capability at the last contact. */
  hasExtendedMenu: v.boolean(),
});

export type Screen = v.InferOutput<typeof screenSchema>;
export type ClosedMode = Screen['closedMode'];
export type PortraitRotation = Screen['portraitRotation'];

/** The per-screen values that a TV receives with a menu. */
export interface DisplaySettings {
  schedule: Schedule;
  closedMode: ClosedMode;
  portraitRotation: PortraitRotation;
}

export function createDefaultDisplaySettings(timezone: string): DisplaySettings {
  return { schedule: { days: [], timezone }, closedMode: 'slide', portraitRotation: 90 };
}
