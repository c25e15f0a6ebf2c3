import * as v from 'valibot';
import { RequestError } from './RequestError';

/** A valibot message quotes the received value, which can be megabytes long. */
const MAX_MESSAGE_LENGTH = 300;

/** Returns `value` parsed by `schema`, or throws a 400 that names the first invalid field. */
export function parseRequestValue<Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new RequestError(
    400,
    `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`.slice(0, MAX_MESSAGE_LENGTH),
  );
}
