import * as v from 'valibot';
import { STYLE_IDS } from './menu';
import { dwellSecondsSchema } from './page';
import { currencySchema } from './priceFormat';
import { timestampSchema } from './primitives';

export const settingsSchema = v.object({
  defaultDwellSeconds: dwellSecondsSchema,
  defaultStyleId: v.picklist(STYLE_IDS),
  /** Null follows the device's currency. */
  currency: v.nullable(currencySchema),
  lastBackupAt: v.nullable(timestampSchema),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultDwellSeconds: 15,
  defaultStyleId: 'woodgrain',
  currency: null,
  lastBackupAt: null,
};
