import { importLines, summarizePages, summarizeSkippedLines } from '../../../../test/support/importSummary';

describe('one line', () => {
  test.each([
    ['Soup 6', 'Soup | 600'],
    ['Soup ........ 6.50', 'Soup | 650'],
    ['Soup: £6.5', 'Soup | 650'],
    ['£6.50 Soup', 'Soup | 650'],
    ['Crisps 95p', 'Crisps | 95'],
    ['• Soup — 6', 'Soup | 600'],
    ['12. Soup 6', 'Soup | 600'],
    ['- **N3.** Noodles     **£9**', 'Noodles | 900'],
    ['Pie - leek, bacon 14', 'Pie | leek, bacon | 1400'],
    ['Pie | leek, bacon | 14', 'Pie | leek, bacon | 1400'],
    ['Pie £14 with mash', 'Pie | with mash | 1400'],
    ['Burger 12 (add bacon 2.50)', 'Burger | add bacon 2.50 | 1200'],
    ['Fish &amp; chips 15', 'Fish & chips | 1500'],
    ['Roast £16pp', 'Roast | pp | 1600'],
    ['Pie 12.95*', 'Pie | 1295'],
    ['Toast 2. 50', 'Toast | 250'],
    ['Toast £2:50', 'Toast | 250'],
    ['Toast £2-50', 'Toast | 250'],
    ["Bravas 4'50 €", 'Bravas | 450'],
    ['Toast 2·50', 'Toast | 250'],
    ['Toast 4.50E+00', 'Toast | 450'],
    ['Toast 3 quid', 'Toast | 300'],
    ['Toast 3 bucks', 'Toast | 300'],
    ['Toast 3 euros', 'Toast | 300'],
    ['Toast 2 pounds 50', 'Toast | 250'],
    ['Toast £2.50p', 'Toast | 250'],
    ['Salsa 75c', 'Salsa | 75'],
    ['Salsa 75 cents', 'Salsa | 75'],
    ['50 cent wings 6', '50 cent wings | 600'],
    ['Wings 1 pound 9.50', 'Wings 1 pound | 950'],
    ['Tomahawk 2 pounds £45', 'Tomahawk 2 pounds | 4500'],
    ['Mussels - 1 pound, with fries 14', 'Mussels | 1 pound, with fries | 1400'],
    ['Moscow Buck 9', 'Moscow Buck | 900'],
    ['Nuggets 10 ct 5.99', 'Nuggets 10 ct | 599'],
    ['Tacos 3/$10', 'Tacos 3 for | 1000'],
    ['Eclair ~3.50~ 3', 'Eclair | 300'],
    ['Eclair 3.20 -> 3.50', 'Eclair | 350'],
    ['Eclair £3 -> £4', 'Eclair | 400'],
    ['Tea 2 -> 2.50', 'Tea | 250'],
    ['Kronenbourg 1664 → 5.40', 'Kronenbourg 1664 | 540'],
    ['☐ Soup 6', 'Soup | 600'],
    ['[09/01/2027, 18:44:20] Sue: Soup 6', 'Soup | 600'],
    ['10/01/2027, 08:15 - Dave: Soup 6', 'Soup | 600'],
    ['Wings 6 for £6 / 12 for £11', 'Wings | 6 for 600, 12 for 1100'],
    ['Hake £ market price', 'Hake | £ market price | null'],
    ['Pie £TBC', 'Pie | £TBC | null'],
    ['Lobster MP', 'Lobster | MP | null'],
    ['Dal (VG, GF) 11', 'Dal | 1100 | vegan | glutenFree'],
    ['Dal 11 V', 'Dal | 1100 | vegetarian'],
    ['Wings 🌶 8', 'Wings | 800 | spicy'],
    ['Schnitzel (A,C,N) 18', 'Schnitzel (A,C,N) | 1800'],
    ['Scone 3 (sold out)', 'Scone | 300 | soldOut'],
    ['Lager 3.10 / 5.90', 'Lager | 310, 590'],
    ['Lager 3.10, 5.90', 'Lager | 310, 590'],
    ['Latte S 3.00 M 3.50 L 4.00', 'Latte | S 300, M 350, L 400'],
    ['Rioja £7 glass / £29 bottle', 'Rioja | glass 700, bottle 2900'],
    ['Rioja 175ml 6.50 250ml 8.90', 'Rioja | 175ml 650, 250ml 890'],
    ['Juice (small / large) 3 / 4', 'Juice | small 300, large 400'],
  ])('"%s" is read as "%s"', (line, expectedItem) => {
    expect(summarizePages(importLines(line))).toEqual([expectedItem]);
  });

  test.each([
    '7 Up 330ml',
    'Stout 4.2%',
    '1/2 chicken',
    '12" pizza',
    'Chablis 2022',
    'Combo 2',
    'V8',
    'Soup cup',
  ])('the name "%s" keeps its numbers and units', name => {
    expect(summarizePages(importLines(`${name} £8`))).toEqual([`${name} | 800`]);
  });

  test.each([
    ['de-DE EUR', 'Pils 0,33 3,20 €', 'Pils 0,33 | 320'],
    ['de-CH CHF', 'Suppe Fr. 9.–', 'Suppe | 900'],
    ['fr-FR EUR', '6 escargots 12€50', '6 escargots | 1250'],
    ['fr-FR EUR', 'Terrine 4€5', 'Terrine | 450'],
    ['fr-FR EUR', 'Salade 9 euros 50', 'Salade | 950'],
    ['it-IT EUR', 'Diavola €. 7,50', 'Diavola | 750'],
    ['de-DE EUR', 'Gulasch €14⁹⁰', 'Gulasch | null'],
    ['de-DE EUR', 'Silvaner 2021 Franken 26', 'Silvaner 2021 Franken | 2600'],
    ['en-US USD', 'Lobster 2 pounds 45', 'Lobster 2 pounds | 4500'],
    ['sv-SE SEK', 'Champagne 1 250 kr', 'Champagne | 125000'],
    ['nb-NO NOK', 'Meny 2 kr 195', 'Meny 2 | 19500'],
    ['ja-JP JPY', '醤油ラーメン８５０円', '醤油ラーメン | 85000'],
    ['id-ID IDR', 'Mie ayam Rp18.000,-', 'Mie ayam | 1800000'],
    ['ar-EG EGP', 'شاي ٢٥ ج.م.', 'شاي | 2500'],
  ])('in %s, "%s" is read as "%s"', (format, line, expectedItem) => {
    expect(summarizePages(importLines(line, format))).toEqual([expectedItem]);
  });

  test('several items can share a line', () => {
    expect(summarizePages(importLines('Tea: Green 2.50, Mint 3'))).toEqual([
      '# Tea',
      'Green | 250',
      'Mint | 300',
    ]);
  });
});

describe('several lines', () => {
  test.each([
    'FROM THE OVEN',
    'From the oven:',
    '## From the oven',
    '*** From the oven ***',
    '\nFrom the oven',
  ])('%j starts a page', heading => {
    const { pages } = importLines(['Tea 2', heading, 'Pie 9']);

    expect(pages.map(page => page.title.toLowerCase())).toEqual(['', 'from the oven']);
  });

  test.each([
    ['a price below its name', ['Pie', '£9', 'Tart', '£7'], ['Pie | 900', 'Tart | 700']],
    [
      'a description below its item',
      ['Pie 9', 'with mash', 'Tart 7'],
      ['Pie | with mash | 900', 'Tart | 700'],
    ],
    [
      'a description between name and price',
      ['Chicken 65', 'Fried, with lime', '£9'],
      ['Chicken 65 | Fried, with lime | 900'],
    ],
    ['a price after the description', ['DIAVOLA', 'tomato, salami 9'], ['DIAVOLA | tomato, salami | 900']],
    ['a name that ends in quantities', ['Maki (6 pcs / 6 biter)', '£9'], ['Maki (6 pcs / 6 biter) | 900']],
    [
      'a short description above a price',
      ['Pie', 'Leek, ham', '£9', 'Tart', 'Plum', '£7'],
      ['Pie | Leek, ham | 900', 'Tart | Plum | 700'],
    ],
    ['an extra below its item', ['Burger 12', 'add bacon 2'], ['Burger | add bacon 2 | 1200']],
    [
      'extras below a description',
      ['Avocado 19', 'feta, lemon', '+ egg 3', '+ bacon 5'],
      ['Avocado | feta, lemon · + egg 3 · + bacon 5 | 1900'],
    ],
    ['a price above its name', ['£9', 'Pie', '£7', 'Tart'], ['Pie | 900', 'Tart | 700']],
    ['a price with a rating', ['Pie', '£9 • 92% (45)'], ['Pie | 900']],
    ['a hyphenated name', ['Beef with Parme-', 'san 12'], ['Beef with Parmesan | 1200']],
    ['two columns of whole prices', ['Baguette 2      Bun 3'], ['Baguette | 200', 'Bun | 300']],
    ['a piccolo as an item', ['Latte 4.50', 'Piccolo 3.80'], ['Latte | 450', 'Piccolo | 380']],
    ['a size on each line', ['Fries', 'Small 3', 'Large 4'], ['Fries | Small 300, Large 400']],
    [
      'sizes as column headers',
      ['Curry Half Full', 'Korma 7 12'],
      ['# Curry', 'Korma | Half 700, Full 1200'],
    ],
    [
      'whole prices before the names',
      ['6 Soup', '9 Pie', '4 Tart'],
      ['Soup | 600', 'Pie | 900', 'Tart | 400'],
    ],
    ['item numbers that count up', ['1 Soup 6', '2 Pie 9'], ['Soup | 600', 'Pie | 900']],
    ['quantities that count up', ['1 Taco 3', '2 Tacos 5'], ['1 Taco | 300', '2 Tacos | 500']],
    [
      'a list without prices',
      ['Flavours:', 'Vanilla', 'Mint'],
      ['# Flavours', 'Vanilla | null', 'Mint | null'],
    ],
    [
      'descriptions in capitals',
      ['PIE 9', 'WITH MASH', 'TART 7', 'WARM'],
      ['PIE | WITH MASH | 900', 'TART | WARM | 700'],
    ],
    [
      'a Markdown table below a heading',
      ['# Soups', 'Dish | Price', '--- | ---', '**Leek** <br> with bread | 6'],
      ['# Soups', 'Leek | with bread | 600'],
    ],
  ])('reads %s', (_name, lines, expectedSummary) => {
    expect(summarizePages(importLines(lines))).toEqual(expectedSummary);
  });

  test('a description does not take the price of a name that is not understood', () => {
    const result = importLines([
      'Soup, ask about allergies',
      '£5',
      'Served with bread',
      'Pie',
      '£9',
      'Served with mash',
    ]);

    expect(summarizePages(result)).toEqual(['Pie | Served with mash | 900']);
  });

  test('a calendar week is not a price', () => {
    const result = importLines(['Mittagstisch KW 3', 'Suppe 4,50'], 'de-DE EUR');

    expect(summarizePages(result)).toEqual(['# Mittagstisch KW 3', 'Suppe | 450']);
  });

  test('typed items above tab-separated columns are kept', () => {
    const lines = ['Stout £5.80', 'Cider 5.40', 'WINE\tGlass\tBottle', 'Merlot\t6\t21', 'Rioja\t7\t24'];

    expect(summarizePages(importLines(lines))).toEqual([
      'Stout | 580',
      'Cider | 540',
      '# WINE',
      'Merlot | Glass 600, Bottle 2100',
      'Rioja | Glass 700, Bottle 2400',
    ]);
  });

  test('decimal commas do not make a text a table', () => {
    expect(summarizePages(importLines(['Suppe 4,50', 'Salat 6,50'], 'de-DE EUR'))).toEqual([
      'Suppe | 450',
      'Salat | 650',
    ]);
  });

  test.each([
    'kids half size ask staff',
    '12 / 18',
    'Mon-Fri 11.00 - 22.00',
    'Call 020 7946 0000',
    'www.example.com',
    'Family run since the summer 1998',
    '2 for £10 cocktails on Friday',
    'V = vegetarian',
    '1 = milk, 2 = egg, 3',
    'Page 1 of 2',
    'Add to cart',
    'Delivery fee £2.99',
  ])('"%s" is listed as not understood', line => {
    const result = importLines(['Pie - with mash 9', line, 'Tart 7']);

    expect(result.skippedLines).toEqual([{ lineNumber: 2, text: line, reason: 'notUnderstood' }]);
  });

  test('line numbers count blank lines and every kind of line break', () => {
    expect(summarizeSkippedLines(importLines('Pie 9\r\n\r\nTart 7\r12 / 18'))).toEqual(['4 notUnderstood']);
  });
});
