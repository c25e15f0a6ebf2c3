import { existsSync, readFileSync } from 'node:fs';
import * as v from 'valibot';
import writeFileAtomic from 'write-file-atomic';
import { idSchema } from '../../src/domain/primitives';
import { screenNameSchema } from '../../src/domain/screen';
import { menuPayloadSchema } from '../../src/protocol/menuPayload';

const storedStateSchema = v.object({
  id: idSchema,
  /** The name from the last `PUT /name`. */
  assignedName: v.nullable(screenNameSchema),
  /** `appliedAtMs` is the origin of the rotation, so a restart resumes on the same slide as other TVs. */
  appliedMenu: v.nullable(v.object({ payload: menuPayloadSchema, appliedAtMs: v.number() })),
});

export type StoredState = v.InferOutput<typeof storedStateSchema>;
export type AppliedMenu = NonNullable<StoredState['appliedMenu']>;

/** Returns null if `filePath` does not exist. Throws if it is invalid, so that it is never overwritten. */
export function readStateFile(filePath: string): StoredState | null {
  if (!existsSync(filePath)) return null;
  const schema = v.pipe(v.string(), v.parseJson(), storedStateSchema);
  const result = v.safeParse(schema, readFileSync(filePath, 'utf8'), { abortEarly: true });
  if (!result.success) {
    throw new Error(`${filePath} is invalid; delete it to reset the player.\n${v.summarize(result.issues)}`);
  }
  return result.output;
}

/** Synchronous, so that no other request runs between the validation of a menu and its storage. */
export function writeStateFile(filePath: string, state: StoredState): void {
  writeFileAtomic.sync(filePath, JSON.stringify(state));
}
