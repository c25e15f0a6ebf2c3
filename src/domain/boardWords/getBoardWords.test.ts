import { getBoardWords, WORDS_BY_LANGUAGE } from './getBoardWords';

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
  expect(getBoardWords(locale).soldOut).toBe(expectedText);
});

test.each(Object.entries(WORDS_BY_LANGUAGE))(
  'the templates of %s hold their placeholders',
  (_language, words) => {
    expect(words.fromTime).toContain('{time}');
    expect(words.dayAtTime).toMatch(/\{day\}.*\{time\}/);
  },
);
