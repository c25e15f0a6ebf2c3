import { searchTimezones, selectTimezoneName } from './timezones';

const KOLKATA = { name: 'Asia/Kolkata', group: ['Asia/Kolkata', 'Asia/Calcutta'] };

test.each([
  ['new york', 'America/New_York'],
  ['SÃO PAULO', 'America/Sao_Paulo'],
  ['mumbai', 'Asia/Kolkata'],
  [' australia  sydney ', 'Australia/Sydney'],
  ['germany', 'Europe/Berlin'],
])('searching for "%s" finds %s', (query, expectedName) => {
  expect(searchTimezones(query).map(zone => zone.name)).toContain(expectedName);
});

test('a search lists only the matching zones', () => {
  expect(searchTimezones('reykjavik').map(zone => zone.name)).toEqual(['Atlantic/Reykjavik']);
});

test('a name that the phone rejects is replaced by an alias that it accepts', () => {
  expect(selectTimezoneName(KOLKATA, name => name !== 'Asia/Kolkata')).toBe('Asia/Calcutta');
});

test('the name is kept when the phone rejects every alias', () => {
  expect(selectTimezoneName(KOLKATA, () => false)).toBe('Asia/Kolkata');
});
