import * as v from 'valibot';
import { priceFormatSchema } from '../domain/priceFormat';
import { menuPayloadSchema } from './menuPayload';

/** The last payload that a TV accepted. */
export const publishedSnapshotSchema = v.object({
  /** Always the extended form. A `basic` player received this payload after conversion. */
  payload: menuPayloadSchema,
  form: v.picklist(['extended', 'basic']),
  priceFormat: priceFormatSchema,
});

export type PublishedSnapshot = v.InferOutput<typeof publishedSnapshotSchema>;
export type PayloadForm = PublishedSnapshot['form'];
