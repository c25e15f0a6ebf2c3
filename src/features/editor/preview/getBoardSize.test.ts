import { getBoardSize } from './getBoardSize';

test.each([
  ['the list on a 390 x 844 phone', 'pages', 'landscape', 390, 790, [366, 206]],
  ['the form above its keyboard', 'item', 'landscape', 390, 499, [350, 197]],
  ['the form above a small phone’s keyboard', 'item', 'landscape', 320, 295, [213, 120]],
  ['a portrait board over the list', 'pages', 'portrait', 390, 790, [116, 206]],
  ['a portrait board in Style', 'style', 'portrait', 390, 790, [198, 352]],
])('%s', (_description, panelKind, orientation, width, height, expectedSize) => {
  const size = getBoardSize({ panelKind, orientation, width, height });

  expect([size.width, size.height].map(Math.round)).toEqual(expectedSize);
});
