import { getPlaybackState } from './getPlaybackState';
import { WEEKDAYS } from './weekTime';

/** A Monday. */
const DATE = '2027-01-11';
const getTimeMs = time => Date.parse(`${DATE}T${time}Z`);
const createWindowedPage = (start, end, weekdays = WEEKDAYS) => ({
  dwellSeconds: 10,
  timeWindow: { weekdays, start, end },
});
const ALL_DAY_PAGE = { dwellSeconds: 10, timeWindow: null };
const createSchedule = (open, close) => WEEKDAYS.map(weekday => ({ weekday, open, close }));

function createPlaylist({ pages = [ALL_DAY_PAGE], pageIndexes = [...pages.keys()], ...payloadFields }) {
  return {
    payload: { menu: { pages }, schedule: [], timezone: 'UTC', closedMode: 'slide', ...payloadFields },
    slides: pageIndexes.map(pageIndex => ({ pageIndex })),
    appliedAtMs: getTimeMs('08:00:00'),
  };
}

describe('rotation', () => {
  test.each([
    ['08:00:00', 0],
    ['08:00:10', 1],
    ['08:00:20', 2],
    ['08:00:24', 2],
    ['08:00:25', 0],
  ])("every slide lasts its page's dwell time: at %s slide %i shows", (time, slideIndex) => {
    const pages = [ALL_DAY_PAGE, { dwellSeconds: 5, timeWindow: null }];
    const playlist = createPlaylist({ pages, pageIndexes: [0, 0, 1] });

    expect(getPlaybackState(playlist, getTimeMs(time))).toMatchObject({ kind: 'menu', slideIndex });
  });

  test('the state lasts until the next slide', () => {
    const playlist = createPlaylist({ pages: [ALL_DAY_PAGE, ALL_DAY_PAGE] });

    expect(getPlaybackState(playlist, getTimeMs('08:00:03')).remainingMs).toBe(7000);
  });

  test('the state of a single slide lasts until the next whole minute', () => {
    expect(getPlaybackState(createPlaylist({}), getTimeMs('08:00:45')).remainingMs).toBe(15_000);
  });
});

describe('time windows', () => {
  const pages = [createWindowedPage('09:00', '17:00'), createWindowedPage('17:00', '00:00')];

  test.each([
    ['16:59:00', 0],
    ['16:59:10', 0],
    ['17:00:00', 1],
    ['17:00:10', 1],
  ])('with adjacent windows, at %s only slide %i shows', (time, slideIndex) => {
    expect(getPlaybackState(createPlaylist({ pages }), getTimeMs(time))).toMatchObject({ slideIndex });
  });

  test('the position counts only the slides that rotate', () => {
    const playlist = createPlaylist({ pages, pageIndexes: [0, 1, 1] });

    expect(getPlaybackState(playlist, getTimeMs('17:00:10')).position).toEqual({ index: 1, count: 2 });
  });

  test("a window is evaluated in the payload's time zone", () => {
    const playlist = createPlaylist({ pages, timezone: 'Australia/Sydney' });

    expect(getPlaybackState(playlist, getTimeMs('09:00:00'))).toMatchObject({ slideIndex: 1 });
  });

  test('the page that starts first is announced when no page is in its window', () => {
    const playlist = createPlaylist({
      pages: [createWindowedPage('17:00', '22:00'), createWindowedPage('11:30', '14:00')],
    });

    const state = getPlaybackState(playlist, getTimeMs('10:00:00'));

    expect(state).toMatchObject({ kind: 'upcoming', pageIndex: 1 });
    expect(state.startTime.toMillis()).toBe(getTimeMs('11:30:00'));
  });

  test('a window that starts before opening is announced for the opening time', () => {
    const playlist = createPlaylist({
      pages: [createWindowedPage('06:00', '11:00')],
      schedule: createSchedule('08:00', '15:00'),
    });

    const state = getPlaybackState(playlist, getTimeMs('12:00:00'));

    expect(state.startTime.toISO()).toBe('2027-01-12T08:00:00.000Z');
  });
});

describe('opening hours', () => {
  const schedule = createSchedule('09:00', '09:02');

  test.each([
    ['09:01:59', 'menu'],
    ['09:02:00', 'closed'],
  ])('at %s the state is %s', (time, expectedKind) => {
    expect(getPlaybackState(createPlaylist({ schedule }), getTimeMs(time)).kind).toBe(expectedKind);
  });

  test('the closed state has the next opening time', () => {
    const state = getPlaybackState(createPlaylist({ schedule }), getTimeMs('10:00:00'));

    expect(state.nextOpening.toISO()).toBe('2027-01-12T09:00:00.000Z');
  });

  test('the blank mode replaces the closed slide', () => {
    const playlist = createPlaylist({ schedule, closedMode: 'blank' });

    expect(getPlaybackState(playlist, getTimeMs('10:00:00')).kind).toBe('blank');
  });

  test('a page in its window is not shown while the venue is closed', () => {
    const playlist = createPlaylist({ schedule, pages: [createWindowedPage('08:00', '12:00')] });

    expect(getPlaybackState(playlist, getTimeMs('10:00:00')).kind).toBe('closed');
  });
});
