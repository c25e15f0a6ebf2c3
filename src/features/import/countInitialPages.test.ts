import { countInitialPages } from './countInitialPages';

function createPages(pageCount, itemCount) {
  return Array(pageCount).fill({ title: 'Mains', items: Array(itemCount).fill({ name: 'Pie' }) });
}

test('a menu of under 60 items is shown whole', () => {
  expect(countInitialPages(createPages(9, 5))).toBe(9);
});

test('a longer menu is shown up to the page with the 60th item', () => {
  expect(countInitialPages(createPages(12, 25))).toBe(3);
});
