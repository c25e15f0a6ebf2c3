import * as v from 'valibot';
import { storableStringSchema } from './text';

export const idSchema = v.pipe(storableStringSchema, v.nonEmpty(), v.maxLength(128));

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** An ISO 8601 instant. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(createRangeSchema(min, max), v.integer());
}

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
