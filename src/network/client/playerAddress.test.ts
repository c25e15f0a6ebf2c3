import { formatAddress, isLocalHost, parseAddressInput } from './playerAddress';

test.each(['10.0.0.1', '172.16.0.1', '172.31.255.254', '192.168.1.57', '169.254.3.4', '127.0.0.1'])(
  '%s is local',
  host => expect(isLocalHost(host)).toBe(true),
);

test.each([
  '203.0.113.7',
  '172.32.0.1',
  '100.64.0.1',
  '0.0.0.0',
  '224.0.0.251',
  '010.0.0.1',
  '10.1',
  '::1',
  'tv.local',
  '10.0.0.1@example.com',
  '',
])('%j is not local', host => expect(isLocalHost(host)).toBe(false));

test.each([
  [' 192.168.1.57 ', '', { address: { host: '192.168.1.57', port: 7420 } }],
  ['192,168,1,57', '8080', { address: { host: '192.168.1.57', port: 8080 } }],
  ['192.168.1.57:9000', '', { address: { host: '192.168.1.57', port: 9000 } }],
  ['192.168.1', '', { error: 'invalidHost' }],
  ['192.168.1.300', '', { error: 'invalidHost' }],
  ['203.0.113.7', '', { error: 'publicHost' }],
  ['192.168.1.57', '65536', { error: 'invalidPort' }],
  ['192.168.1.57', '1e3', { error: 'invalidPort' }],
])('the fields %j and %j parse as %j', (hostText, portText, expected) => {
  expect(parseAddressInput(hostText, portText)).toEqual(expected);
});

test.each([
  [7420, '192.168.1.57'],
  [8080, '192.168.1.57:8080'],
])('an address with port %i is formatted as %s', (port, expected) => {
  expect(formatAddress({ host: '192.168.1.57', port })).toBe(expected);
});
