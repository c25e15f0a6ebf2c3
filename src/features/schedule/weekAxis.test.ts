import { getWeekAxis } from './weekAxis';

test.each([
  ['covers 5 am to midnight by default', '09:00', '17:00', { start: 5 * 60, end: 24 * 60 }],
  ['extends to an early opening', '03:30', '12:00', { start: 3.5 * 60, end: 24 * 60 }],
  ['extends to a closing after midnight', '18:00', '02:00', { start: 5 * 60, end: 26 * 60 }],
  ['ignores a closed day', null, null, { start: 5 * 60, end: 24 * 60 }],
])('the axis %s', (_case, open, close, expectedAxis) => {
  expect(getWeekAxis([{ weekday: 1, open, close }])).toEqual(expectedAxis);
});
