import { importLines, summarizePages, summarizeSkippedLines } from '../../../../test/support/importSummary';

const SQUARE_EXPORT = [
  'Token,Item Name,Variation Name,SKU,Description,Categories,Weight (lb),Price,Online Sale Price,Archived,Option Value 1,Default Unit Cost',
  'T1,Americano,12 oz,,,"Drinks > Coffee (ABCDEFGHIJKLMNOPQRSTUVWX), New",0.5,3.25,2.00,N,12 oz,0.40',
  'T2,Americano,16 oz,,,Drinks > Coffee,0.5,3.75,,N,16 oz,0.50',
  'T3,Bagel,Regular,1001,"Toasted,\nwith butter",Food,,2.50,,N,,0.70',
  'T4,Eggnog,Regular,,,Drinks > Coffee,,4.00,,Y,,',
  'T5,Cortado,Regular,,,Drinks > Coffee,,variable,,N,,',
];

const SHOPIFY_EXPORT = [
  'Title,URL handle,Description,Product category,Type,Status,Option1 name,Option1 value,Price,Compare-at price,Cost per item,Image position',
  'Sponge,sponge,<p>Jam &amp; cream</p>,Food > Bakery,Cakes,active,Size,6 inch,22.00,25.00,7.10,1',
  ',sponge,,,,,,8 inch,30.00,,9.00,2',
  ',sponge,,,,,,,,,,3',
  'Bun,bun,,,Buns,draft,Size,Small,1.00,,,',
  ',bun,,,,,,Large,2.00,,,',
  'Rye,rye,,,Bread,active,Title,Default Title,4.20,,1.00,',
];

const LOYVERSE_EXPORT = [
  'Handle,SKU,Name,Category,Option 1 name,Option 1 value,Cost,Available for sale [Main],Price [Main],Price [Kiosk]',
  'chai,10001,Chai,Tea,Size,Small,0.60,Y,2.80,3.00',
  'chai,10002,,,,Large,0.80,Y,3.40,3.60',
  'mint,10003,Mint,Tea,,,0.20,N,2.50,2.50',
];

const TOAST_EXPORT = [
  'Item ID,Name,Number,Base Price,Archived,Modifier,PLU',
  '71,Slaw,12,$3.00,No,No,501',
  '72,No onion,15,$0.00,No,Yes,509',
];

test.each([
  [
    'Square',
    SQUARE_EXPORT,
    [
      '# Coffee',
      'Americano | 12 oz 325, 16 oz 375',
      'Cortado | null',
      '# Food',
      'Bagel | Toasted, with butter | 250',
    ],
  ],
  [
    'Shopify',
    SHOPIFY_EXPORT,
    ['# Cakes', 'Sponge | Jam & cream | 6 inch 2200, 8 inch 3000', '# Bread', 'Rye | 420'],
  ],
  ['Loyverse', LOYVERSE_EXPORT, ['# Tea', 'Chai | Small 280, Large 340']],
  ['Toast', TOAST_EXPORT, ['Slaw | 300']],
])('reads the items of a %s export', (_name, lines, expectedSummary) => {
  expect(summarizePages(importLines(lines))).toEqual(expectedSummary);
});

test.each([
  ['Square', SQUARE_EXPORT, ['6 archived']],
  ['Shopify', SHOPIFY_EXPORT, ['5 draft', '6 draft']],
  ['Loyverse', LOYVERSE_EXPORT, ['4 unavailable']],
  ['Toast', TOAST_EXPORT, ['3 modifier']],
])('lists the rows of a %s export that are not for sale', (_name, lines, expectedLines) => {
  expect(summarizeSkippedLines(importLines(lines))).toEqual(expectedLines);
});

test.each([',', ';', '\t', '|'])('reads cells separated by %j', delimiter => {
  const lines = [['Price', 'Name', 'Category'].join(delimiter), ['9.50', 'Pie', 'Mains'].join(delimiter)];

  expect(summarizePages(importLines(lines))).toEqual(['# Mains', 'Pie | 950']);
});

test.each([
  'Warengruppe;Artikel;Einkaufspreis;Preis (€)',
  "Famille;Désignation;Prix d'achat HT;Prix de vente TTC",
  'Categoría;Plato;Coste;PVP',
  'Categoria;Descrizione;Costo;Prezzo',
  'Categorie;Gerecht;Inkoopprijs;Prijs',
  'category_name;itemName;unit_cost;unit_price',
])('takes the price and not the cost under "%s"', header => {
  expect(summarizePages(importLines([header, 'A;Flan;0,60;2,50'], 'de-DE EUR'))).toEqual([
    '# A',
    'Flan | 250',
  ]);
});

test.each([
  [
    'a table whose only numbers are costs, codes and weights',
    ['Item,SKU,Cost,Weight', 'Bun,123,0.40,90'],
    ['Bun | null'],
  ],
  [
    'size columns',
    ['Item,Small,Price (Large)', 'Latte,3,4', 'Tea,,2'],
    ['Latte | Small 300, Large 400', 'Tea | Large 200'],
  ],
  ['several prices in a cell', ['Item,Price', 'Latte,3.50 / 4.50'], ['Latte | 350, 450']],
  ['decimals padded with zeros', ['Item,Price', 'Latte,3.5000'], ['Latte | 350']],
  [
    'a section written once for its rows',
    ['Section,Item,Price', 'Tea,Green,2', ',Mint,3'],
    ['# Tea', 'Green | 200', 'Mint | 300'],
  ],
  [
    'heading rows',
    ['Item,Price', 'Hot,', 'Tea,2', 'Chilled,', 'Cola,3'],
    ['# Hot', 'Tea | 200', '# Chilled', 'Cola | 300'],
  ],
  [
    'a repeated header with other sizes',
    ['Item,Half,Pint', 'Ale,2,4', 'Wine,Glass,Bottle', 'Merlot,6,22'],
    ['Ale | Half 200, Pint 400', '# Wine', 'Merlot | Glass 600, Bottle 2200'],
  ],
  ['yes-or-no dietary columns', ['Item,Price,Vegan,Gluten free', 'Dal,9,yes,no'], ['Dal | 900 | vegan']],
  ['a stray quotation mark', ['"Big" burger\t9.50', 'Chips\t3'], ['"Big" burger | 950', 'Chips | 300']],
  ['a table in a code fence', ['```csv', 'Tea,2', '```'], ['Tea | 200']],
  [
    'codes, sections and descriptions without a header',
    ['1001,Mains,Pie,With mash,14.50', '1002,Mains,Lasagne,,13.00'],
    ['# Mains', 'Pie | With mash | 1450', 'Lasagne | 1300'],
  ],
  [
    'a cost and a price without a header',
    ['Latte\t0.62\t3.40', 'Tea\t0.10\t2.40'],
    ['Latte | 340', 'Tea | 240'],
  ],
  [
    'a first item without a price and without a header',
    ['Lobster\tMP', 'Tea\t2', 'Pie\t9'],
    ['Lobster | null', 'Tea | 200', 'Pie | 900'],
  ],
])('reads %s', (_name, lines, expectedSummary) => {
  expect(summarizePages(importLines(lines))).toEqual(expectedSummary);
});

test.each([
  ['title rows', ['Summer menu,', ',', 'Item,Price', 'Tea,2'], ['1 aboveHeader']],
  ['title rows without a header', ['Exported\t2027-01-12', '', 'Tea\t2', 'Pie\t9'], ['1 aboveHeader']],
  ['a header in an unknown language', ['Annos;Maksu', 'Keitto;9'], ['1 unknownHeader']],
  ['an unquoted decimal comma', ['Item,Price', 'Tea,2,50', 'Pie,9'], ['2 extraCells']],
  ['a price without a name', ['Item,Price', 'Tea,2', ',5'], ['3 notUnderstood']],
  ['a total', ['Item,Price', 'Tea,2', 'Total,2'], ['3 notUnderstood']],
  ['a negative price', ['Item,Price', 'Tea,-2'], ['2 invalidPrice']],
  ['an unknown tag', ['Item,Price,Dietary', 'Dal,9,"V, GF, halal"'], ['2 unknownTag']],
])('lists %s', (_name, lines, expectedLines) => {
  expect(summarizeSkippedLines(importLines(lines))).toEqual(expectedLines);
});

test('reports the role and first value of each column', () => {
  expect(importLines(['Dish,Cost', 'Pie,3.10']).columns).toEqual([
    { index: 0, header: 'Dish', example: 'Pie', role: 'name' },
    { index: 1, header: 'Cost', example: '3.10', role: 'ignored' },
  ]);
});

test('a role override replaces the detected role', () => {
  const result = importLines(['Dish,Cost', 'Pie,3.10'], 'en-GB GBP', { 1: 'price' });

  expect(summarizePages(result)).toEqual(['Pie | 310']);
});

test.each([
  ['"price_cents" holds cents', ['name,price_cents', 'Tea,250'], 'Tea | 250'],
  ['"Price (p)" holds pence', ['Item,Price (p)', 'Egg,5'], 'Egg | 5'],
  ['a gross price is not a size', ['Item,Net price,Gross price', 'Tea,2.00,2.40'], 'Tea | 240'],
  ['a sales total is not a price', ['Item,Qty sold,Gross sales', 'Tea,120,240.00'], 'Tea | null'],
  ['an unused price column of 0.00 is not a size', ['Name,Price 1,Price 2', 'Tea,2.00,0.00'], 'Tea | 200'],
  ['"2 50" is not two sizes', ['Name,Price', 'Tea,2 50'], 'Tea | null'],
  ['"Regular." is the default variation', ['Name,Variation,Price', 'Tea,Regular.,2.00'], 'Tea | 200'],
])('%s', (_name, lines, expectedItem) => {
  expect(summarizePages(importLines(lines))).toEqual([expectedItem]);
});

test('a till with "Description" and "Dept" columns gives names and pages', () => {
  const result = importLines(['PLU,Description,Dept,Price', '0001,Latte,Hot drinks,3.20']);

  expect(summarizePages(result)).toEqual(['# Hot drinks', 'Latte | 320']);
});

test('a CSV file with prices in its title rows is read as a table', () => {
  const result = importLines(['Lunch £15.00', 'Dinner £25.00', 'Name,Description,Price', 'Tea,Pot,2.00']);

  expect(summarizePages(result)).toEqual(['Tea | Pot | 200']);
});
