import { createFileStem } from './createFileStem';

test.each([
  ['Dinner', 'Dinner'],
  ['Joe’s Fish & Chips', 'Joes-Fish-Chips'],
  ['Phú Yên', 'Phú-Yên'],
  ['ランチ', 'ランチ'],
  ['दोपहर का खाना', 'दोपहर-का-खाना'],
  ['../../library', 'library'],
  ['a/b\\c:d*e?"f<g>|h%20', 'a-b-c-d-e-f-g-h-20'],
  ['menu\u202Egpj.exe', 'menu-gpj-exe'],
  ['☕️ 🍰', 'Menu'],
  ['..', 'Menu'],
])('"%s" becomes "%s"', (menuName, expectedStem) => {
  expect(createFileStem(menuName)).toBe(expectedStem);
});
