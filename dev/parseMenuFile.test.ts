import { parseMenuFile } from './parseMenuFile';

function createFileText(item) {
  return JSON.stringify({
    name: 'Lunch',
    locale: 'de-AT',
    currency: 'EUR',
    pages: [{ title: 'Soups', items: [item] }],
  });
}

test('an item keeps only the fields that the file gives', () => {
  const menuFile = parseMenuFile(createFileText({ name: 'Goulash', priceCents: 650 }));

  expect(menuFile.pages[0].items).toStrictEqual([{ name: 'Goulash', priceCents: 650 }]);
});

test('the error names the invalid field', () => {
  expect(() => parseMenuFile(createFileText({ name: 'Goulash', priceCents: 6.5 }))).toThrow(
    'pages.0.items.0.priceCents',
  );
});

test('text that is not JSON is refused', () => {
  expect(() => parseMenuFile('Goulash 6.50')).toThrow('Invalid JSON');
});
