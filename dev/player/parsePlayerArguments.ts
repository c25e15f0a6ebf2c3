import path from 'node:path';
import { parseArgs } from 'node:util';
import { DateTime } from 'luxon';
import * as v from 'valibot';
import { MAX_PORT, MAX_SCREEN_NAME_LENGTH, screenNameSchema } from '../../src/domain/screen';
import { DEFAULT_PLAYER_PORT } from '../../src/protocol/constants';
import type { PlayerOptions } from './startPlayer';

export const USAGE = `Usage: npm run player -- [options]

  --port N              HTTP port; 0 selects a free one (default ${DEFAULT_PLAYER_PORT})
  --host ADDRESS        IPv4 address of the interface for HTTP and mDNS (default 127.0.0.1)
  --id ID               Device id (default: random at the first start, then stored)
  --name NAME           Name until a phone renames the TV
  --data-directory DIR  Menu and image storage (default .dev-data/player-<id or port>)
  --start-time ISO      The TV's time at start, such as 2027-01-15T09:01:00+01:00
  --no-extended-menu    Accept the basic protocol only
  --help                Print this text`;

const ARGUMENT_OPTIONS = {
  port: { type: 'string' },
  host: { type: 'string' },
  id: { type: 'string' },
  name: { type: 'string' },
  'data-directory': { type: 'string' },
  'start-time': { type: 'string' },
  'no-extended-menu': { type: 'boolean' },
} as const;

function createOptionSchema(
  expectation: string,
  isValid: (value: string) => boolean,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(isValid, issue => `must be ${expectation}, received ${issue.received}`),
  );
}

const valuesSchema = v.partial(
  v.object({
    port: createOptionSchema(
      `an integer from 0 to ${MAX_PORT}`,
      port => /^\d+$/.test(port) && Number(port) <= MAX_PORT,
    ),
    host: createOptionSchema('an IPv4 address', host => v.IPV4_REGEX.test(host)),
    // The id becomes a DNS label and part of a directory name.
    id: createOptionSchema('1 to 50 letters, digits, "-" or "_"', id => /^[\w-]{1,50}$/.test(id)),
    name: createOptionSchema(`1 to ${MAX_SCREEN_NAME_LENGTH} characters`, name =>
      v.is(screenNameSchema, name.trim()),
    ),
    'data-directory': createOptionSchema('a path', directory => directory !== ''),
    'start-time': createOptionSchema('an ISO 8601 time', time => DateTime.fromISO(time).isValid),
  }),
);

/** Throws an error that names the option if `args` holds an unknown option or an invalid value. */
export function parsePlayerArguments(args: string[]): PlayerOptions {
  const { values } = parseArgs({ args, options: ARGUMENT_OPTIONS });
  const [issue] = v.safeParse(valuesSchema, values).issues ?? [];
  if (issue) throw new Error(`--${v.getDotPath(issue)} ${issue.message}`);

  const port = Number(values.port ?? DEFAULT_PLAYER_PORT);
  const startTime = values['start-time'];
  return {
    port,
    host: values.host,
    id: values.id,
    name: values.name?.trim(),
    dataDirectory: values['data-directory'] ?? path.join('.dev-data', `player-${values.id ?? port}`),
    startTimeMs: startTime === undefined ? undefined : DateTime.fromISO(startTime).toMillis(),
    hasExtendedMenu: !values['no-extended-menu'],
  };
}
