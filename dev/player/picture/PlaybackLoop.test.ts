import { listBoardSlides } from '../../../src/board/scenes/BoardSlide';
import { createTestPayload } from '../../../test/factories/menus';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { PlaybackLoop } from './PlaybackLoop';

/** A Monday, when London time equals UTC. */
const getTimeMs = time => Date.parse(`2027-01-11T${time}Z`);
const START_TIME_MS = getTimeMs('09:00:00');
const HOUR_MS = 3_600_000;

const createPage = (title, fields = {}) => ({ title, dwellSeconds: 10, items: [], ...fields });
const THREE_PAGES = ['Starters', 'Mains', 'Desserts'].map(title => createPage(title));

function createInput(pages, payloadFields = {}) {
  const appliedMenu = pages && {
    payload: createTestPayload({ pages }, payloadFields),
    appliedAtMs: START_TIME_MS,
  };
  return { name: 'Bar', address: '127.0.0.1', appliedMenu, clockOffsetMs: 0, scale: 1 };
}

/** Starts a loop whose images are the scenes' content keys. The first drawing of each takes `drawDurationMs`. */
function startLoop(input, { clock = createFakeClock(START_TIME_MS), drawDurationMs = 0 } = {}) {
  const tv = { clock, frames: [], errors: [], shouldDrawingFail: false };
  const drawnKeys = new Set();

  async function renderScene({ contentKey }) {
    if (tv.shouldDrawingFail) throw new Error('The photo did not load');
    if (!drawnKeys.has(contentKey)) await new Promise(resolve => clock.startTimer(resolve, drawDurationMs));
    drawnKeys.add(contentKey);
    return contentKey;
  }

  tv.loop = new PlaybackLoop(input, {
    clock,
    renderScene,
    loadSlides: async ({ menu }) => listBoardSlides(menu.pages, () => [{ kind: 'list', itemIndexes: [] }]),
    showFrame: frame => tv.frames.push({ ...frame, elapsedMs: clock.getTime() - START_TIME_MS }),
    reportError: error => tv.errors.push(error.message),
  });
  return tv;
}

const getShownImage = tv => tv.frames.at(-1).image;
const listKindsAndTimes = tv => tv.frames.map(frame => [frame.kind, frame.elapsedMs]);

test('the next slide is drawn ahead, so it appears on time', async () => {
  const tv = startLoop(createInput(THREE_PAGES), { drawDurationMs: 3000 });

  await tv.clock.advanceTime(35_000);

  expect(tv.frames.map(frame => frame.elapsedMs)).toEqual([3000, 10_000, 20_000, 30_000]);
});

test('a single slide is shown once', async () => {
  const tv = startLoop(createInput([createPage('Mains')]));

  await tv.clock.advanceTime(HOUR_MS);

  expect(tv.frames).toHaveLength(1);
});

test('a TV that restarts shows the same slide as the others eight hours later', async () => {
  const pages = THREE_PAGES.map(page => ({ ...page, dwellSeconds: 70 }));
  const clock = createFakeClock(START_TIME_MS);
  const tvs = [0, 900].map(drawDurationMs => startLoop(createInput(pages), { clock, drawDurationMs }));
  await clock.advanceTime(HOUR_MS + 1234);
  tvs.push(startLoop(createInput(pages), { clock }));

  await clock.advanceTime(7 * HOUR_MS + 60_000);

  expect(tvs.map(getShownImage)).toEqual(tvs.map(() => expect.stringContaining('Mains')));
});

test('the closed slide appears at the closing time', async () => {
  const schedule = [{ weekday: 1, open: '09:00', close: '09:02' }];
  const tv = startLoop(createInput([createPage('Mains')], { schedule }));

  await tv.clock.advanceTime(HOUR_MS);

  expect(listKindsAndTimes(tv)).toEqual([
    ['menu', 0],
    ['closed', 120_000],
  ]);
});

test('an upcoming page is announced with its title and start time', async () => {
  const timeWindow = { weekdays: [1], start: '11:30', end: '14:00' };
  const tv = startLoop(createInput([createPage('Lunch', { timeWindow })]));

  await tv.clock.advanceTime(0);

  expect(getShownImage(tv)).toMatch(/Lunch.*from 11:30/);
});

test('a new menu replaces the waiting slide at once', async () => {
  const tv = startLoop(createInput(null));
  await tv.clock.advanceTime(1500);

  tv.loop.setInput(createInput(THREE_PAGES));
  await tv.clock.advanceTime(0);

  expect(listKindsAndTimes(tv)).toEqual([
    ['waiting', 0],
    ['menu', 1500],
  ]);
});

test("the TV's own clock selects the slide", async () => {
  const tv = startLoop({ ...createInput(THREE_PAGES), clockOffsetMs: 20_000 });

  await tv.clock.advanceTime(0);

  expect(getShownImage(tv)).toContain('Desserts');
});

test('identify swaps its colors once a second for six seconds', async () => {
  const tv = startLoop(createInput(THREE_PAGES));
  await tv.clock.advanceTime(0);

  tv.loop.identify();
  await tv.clock.advanceTime(7000);

  expect(listKindsAndTimes(tv)).toEqual([
    ['menu', 0],
    ...[0, 1000, 2000, 3000, 4000, 5000].map(elapsedMs => ['identify', elapsedMs]),
    ['menu', 6000],
  ]);
});

test('the shown slide stays until a slide that failed to draw succeeds', async () => {
  const tv = startLoop(createInput([createPage('Mains')]));
  await tv.clock.advanceTime(0);
  tv.shouldDrawingFail = true;
  tv.loop.setInput(createInput([createPage('Specials')]));
  await tv.clock.advanceTime(3000);

  tv.shouldDrawingFail = false;
  await tv.clock.advanceTime(3000);

  expect(listKindsAndTimes(tv)).toEqual([
    ['menu', 0],
    ['menu', 4000],
  ]);
  expect(tv.errors).toContain('The photo did not load');
});
