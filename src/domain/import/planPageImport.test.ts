import { planPageImport } from './planPageImport';

const TARGET = { pageTitle: 'Mains', itemCount: 0, pageCount: 1 };

function createPage(title, itemCount) {
  return { title, items: Array.from({ length: itemCount }, (_, index) => ({ name: `${title} ${index}` })) };
}

test('an untitled page takes the first heading', () => {
  expect(planPageImport([createPage('Sides', 1)], { ...TARGET, pageTitle: '' }).title).toBe('Sides');
});

test('a titled page keeps its title', () => {
  expect(planPageImport([createPage('Sides', 1)], TARGET).title).toBe('Mains');
});

test('items past the 30th continue on a new page with the same title', () => {
  const page = createPage('', 5);

  const plan = planPageImport([page], { ...TARGET, itemCount: 28 });

  expect(plan).toMatchObject({
    items: page.items.slice(0, 2),
    newPages: [{ title: 'Mains', items: page.items.slice(2) }],
  });
});

test('pages past the 12th are extra pages', () => {
  const pages = ['A', 'B', 'C'].map(title => createPage(title, 1));

  const plan = planPageImport(pages, { ...TARGET, pageCount: 11 });

  expect(plan).toMatchObject({ newPages: [pages[1]], extraPages: [pages[2]] });
});
