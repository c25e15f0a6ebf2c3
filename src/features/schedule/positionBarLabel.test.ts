import { positionBarLabel } from './positionBarLabel';

const LABEL = '11:30 am – 3 pm';

test.each([
  ['a long bar holds its label', 20, 130, { lines: [LABEL], isInside: true, position: { left: 30 } }],
  ['an early bar has it after its end', 10, 30, { lines: [LABEL], isInside: false, position: { left: 46 } }],
  ['a late bar has it before its start', 130, 30, { lines: [LABEL], position: { right: 46 } }],
  [
    'a central bar has two lines beside it',
    60,
    30,
    { lines: ['11:30 am –', '3 pm'], position: { left: 96 } },
  ],
  ['a wide central bar holds two lines', 45, 80, { lines: ['11:30 am –', '3 pm'], isInside: true }],
])('%s', (_description, left, width, expectedLabel) => {
  const bar = { trackWidth: 170, left, width, overnightWidth: 0 };

  expect(positionBarLabel(LABEL, bar, 1)).toMatchObject(expectedLabel);
});
