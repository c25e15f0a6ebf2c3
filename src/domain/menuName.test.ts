import { createCopyName, findMenuNameError } from './menuName';

test.each([
  ['  ', 'empty'],
  ['x'.repeat(41), 'tooLong'],
  ['🍰'.repeat(40), null],
  [' CAFÉ ', 'duplicate'],
  ['Cafe\u0301', 'duplicate'],
  ['Cafe', null],
])('the name "%s" beside "Café" has the error %s', (name, expectedError) => {
  expect(findMenuNameError(name, ['Café'])).toBe(expectedError);
});

test.each([
  ['Dinner', [], 'Dinner copy'],
  ['Dinner', ['dinner COPY'], 'Dinner copy 2'],
  ['Dinner copy', ['Dinner copy'], 'Dinner copy 2'],
  ['x'.repeat(40), [], `${'x'.repeat(35)} copy`],
])('a copy of "%s" beside %j is "%s"', (name, otherNames, expectedName) => {
  expect(createCopyName(name, otherNames)).toBe(expectedName);
});
