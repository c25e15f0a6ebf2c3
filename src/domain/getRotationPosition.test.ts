import { getRotationPosition } from './getRotationPosition';

const SLIDES = [{ dwellSeconds: 5 }, { dwellSeconds: 20 }, { dwellSeconds: 10 }];

test.each([
  [0, 0, 5000],
  [4999, 0, 1],
  [5000, 1, 20_000],
  [25_000, 2, 10_000],
  [35_000, 0, 5000],
])('after %i ms slide %i shows for another %i ms', (elapsedMs, slideIndex, remainingMs) => {
  expect(getRotationPosition(SLIDES, elapsedMs)).toEqual({ slideIndex, remainingMs });
});

test('a million cycles cause no drift', () => {
  expect(getRotationPosition(SLIDES, 35_000 * 1e6 + 6000)).toEqual({ slideIndex: 1, remainingMs: 19_000 });
});

test('the rotation continues when the clock is set before its start', () => {
  expect(getRotationPosition(SLIDES, -1000)).toEqual({ slideIndex: 2, remainingMs: 1000 });
});

test('a single slide does not rotate', () => {
  expect(getRotationPosition([{ dwellSeconds: 5 }], 60_000)).toEqual({
    slideIndex: 0,
    remainingMs: Infinity,
  });
});
