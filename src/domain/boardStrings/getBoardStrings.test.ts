import { getBoardStrings, STRINGS_BY_LANGUAGE } from './getBoardStrings';

test.each([
  ['de-AT', 'Ausverkauft'],
  ['FR', 'Épuisé'],
  ['iw-IL', 'אזל'],
  ['no-NO', 'Utsolgt'],
  ['zh-Hans-HK', '售罄'],
  ['zh-Hant-TW', '售完'],
  ['zh-HK', '售完'],
  ['cy-GB', 'Sold out'],
])('"Sold out" in %s is "%s"', (locale, expectedText) => {
  expect(getBoardStrings(locale).soldOut).toBe(expectedText);
});

test.each(Object.entries(STRINGS_BY_LANGUAGE))(
  'the templates of %s hold their placeholders',
  (_language, strings) => {
    expect(strings.fromTime).toContain('{time}');
    expect(strings.dayAtTime).toMatch(/\{day\}.*\{time\}/);
  },
);
