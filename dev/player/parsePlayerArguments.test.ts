import path from 'node:path';
import { parsePlayerArguments } from './parsePlayerArguments';

test('no arguments select the default port and the extended protocol', () => {
  expect(parsePlayerArguments([])).toEqual({
    port: 7420,
    dataDirectory: path.join('.dev-data', 'player-7420'),
    hasExtendedMenu: true,
  });
});

test.each([
  [['--port', '0'], { port: 0 }],
  [['--host', '0.0.0.0'], { host: '0.0.0.0' }],
  [['--id', 'tv-7f3a'], { id: 'tv-7f3a', dataDirectory: path.join('.dev-data', 'player-tv-7f3a') }],
  [['--name', ' Front Bar '], { name: 'Front Bar' }],
  [['--data-directory', 'tv'], { dataDirectory: 'tv' }],
  [['--start-time', '2027-01-15T09:01:00+01:00'], { startTimeMs: Date.parse('2027-01-15T08:01:00Z') }],
  [['--no-extended-menu'], { hasExtendedMenu: false }],
])('%j sets %j', (args, expectedOptions) => {
  expect(parsePlayerArguments(args)).toMatchObject(expectedOptions);
});

test.each([
  [['--port', '70000'], '--port must be an integer from 0 to 65535, received "70000"'],
  [['--port', 'http'], '--port must be an integer'],
  [['--host', 'kitchen'], '--host must be an IPv4 address'],
  [['--id', '../tv'], '--id must be 1 to 50 letters'],
  [['--name', 'x'.repeat(31)], '--name must be 1 to 30 characters'],
  [['--start-time', 'noon'], '--start-time must be an ISO 8601 time'],
  [['--colour'], "Unknown option '--colour'"],
])('%j is rejected', (args, expectedMessage) => {
  expect(() => parsePlayerArguments(args)).toThrow(expectedMessage);
});
