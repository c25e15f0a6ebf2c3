import { createTestPayload, PRICE_FORMAT } from '../../../test/factories/menus';
import { createSnapshotScene } from './createSnapshotScene';

const PAGES = [
  { title: 'Lunch', timeWindow: { weekdays: [5], start: '12:00', end: '15:00' }, items: [{ name: 'Soup' }] },
  {
    title: 'Supper',
    timeWindow: { weekdays: [5], start: '18:00', end: '22:00' },
    items: [{ name: 'Steak' }],
  },
];

function createSceneOnFriday(time, scheduleState, { form = 'extended', ...payloadOverrides } = {}) {
  const payload = createTestPayload({ pages: PAGES }, payloadOverrides);
  const timeMs = Date.parse(`2027-01-15T${time}:00Z`);
  return createSnapshotScene({ payload, form, priceFormat: PRICE_FORMAT }, scheduleState, timeMs);
}

test.each([
  ['the page in its time window', '19:00', 'open', {}, 'Steak'],
  ['the next page between time windows', '16:00', 'open', {}, '"title":"Supper","caption"'],
  ['the first page on a basic player', '19:00', 'open', { form: 'basic' }, 'Soup'],
  ['the closed slide when the TV reports closed', '19:00', 'closed', {}, '"title":"Closed"'],
])('the scene is %s', (_name, time, scheduleState, overrides, expectedContent) => {
  expect(createSceneOnFriday(time, scheduleState, overrides).contentKey).toContain(expectedContent);
});

test('a closed TV in blank mode has no scene', () => {
  expect(createSceneOnFriday('19:00', 'closed', { closedMode: 'blank' })).toBeNull();
});
