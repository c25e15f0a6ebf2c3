import * as v from 'valibot';
import { countSchema, idSchema } from './primitives';

/** The `error` of a job that was queued or sending when the app stopped. */
export const INTERRUPTED_JOB_ERROR = 'interrupted';

/** `displaySettings` sends the screen's hours with its published snapshot, without later edits of the menu. */
const publishContentSchema = v.picklist(['menu', 'displaySettings']);

export const publishJobSchema = v.object({
  id: idSchema,
  screenId: idSchema,
  menuId: idSchema,
  menuVersion: countSchema,
  content: publishContentSchema,
  state: v.picklist(['queued', 'sending', 'done', 'failed']),
  /** A failure reason code, or null unless `state` is `failed`. */
  error: v.nullable(v.string()),
});

export type PublishContent = v.InferOutput<typeof publishContentSchema>;
export type PublishJob = v.InferOutput<typeof publishJobSchema>;
