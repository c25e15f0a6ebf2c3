import * as v from 'valibot';
import { countSchema, idSchema } from './primitives';

/** The `error` of a job that was queued or sending when the app stopped. */
export const INTERRUPTED_JOB_ERROR = 'interrupted';

export const publishJobSchema = v.object({
  id: idSchema,
  screenId: idSchema,
  menuId: idSchema,
  menuVersion: countSchema,
  state: v.picklist(['queued', 'sending', 'done', 'failed']),
  /** A failure reason code, or null unless `state` is `failed`. */
  error: v.nullable(v.string()),
});

export type PublishJob = v.InferOutput<typeof publishJobSchema>;
