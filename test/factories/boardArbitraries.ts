import fc from 'fast-check';
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE, ORIENTATIONS } from '../../src/domain/menu';
import {
  DIETARY_TAGS,
  MAX_DESCRIPTION_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_PRICE_CENTS,
  MAX_SIZE_COUNT,
  MAX_SIZE_LABEL_LENGTH,
} from '../../src/domain/menuItem';
import { MAX_ITEMS_PER_PAGE, MAX_PAGE_TITLE_LENGTH } from '../../src/domain/page';

export const PHOTO_ID = 'a'.repeat(64);

const VOCABULARIES = [
  ['Roast', 'beef', 'with', 'horseradish', '&', 'gravy', 'Rindfleischetikettierung', '12"', 'slow-cooked'],
  ['W', 'WWWWWWWWWWWWWWWWWWWW', 'ill'],
  ['Phở', 'bò', 'Nước', 'chấm', 'Ỗ', 'Борщ', 'Σουβλάκι', '🌶️'],
  ['味噌ラーメン', '餃子', '（六個）', '김치찌개', 'ต้มยำกุ้งน้ำข้น', 'पनीर'],
  ['شاورما', 'دجاج', 'مشوي', 'שקשוקה', '250'],
];

function createTextArbitrary(vocabulary, maxLength) {
  return fc
    .oneof(
      { weight: 4, arbitrary: fc.array(fc.constantFrom(...vocabulary), { minLength: 1, maxLength: 4 }) },
      { weight: 1, arbitrary: fc.array(fc.constantFrom(...vocabulary), { minLength: 30, maxLength: 60 }) },
    )
    .map(words => [...words.join(' ')].slice(0, maxLength).join('').trim());
}

function createOptionalArbitrary(arbitrary, absentValue, presentShare) {
  return fc
    .tuple(fc.integer({ min: 0, max: 99 }), arbitrary)
    .map(([percentile, value]) => (percentile < 100 * presentShare ? value : absentValue));
}

function createItemArbitrary({ vocabulary, photoShare, sizeShare, maxPriceCents }) {
  const price = createOptionalArbitrary(fc.integer({ min: 0, max: maxPriceCents }), null, 0.9);
  const label = fc.constantFrom('S', 'Large', 'W'.repeat(MAX_SIZE_LABEL_LENGTH));
  const sizes = fc.uniqueArray(fc.record({ label, priceCents: price }), {
    maxLength: MAX_SIZE_COUNT,
    selector: size => size.label,
  });
  return fc.record({
    name: createTextArbitrary(vocabulary, MAX_ITEM_NAME_LENGTH),
    description: createOptionalArbitrary(createTextArbitrary(vocabulary, MAX_DESCRIPTION_LENGTH), '', 0.7),
    priceCents: price,
    sizes: createOptionalArbitrary(sizes, [], sizeShare),
    tags: createOptionalArbitrary(fc.subarray([...DIETARY_TAGS]), [], 0.5),
    soldOut: createOptionalArbitrary(fc.constant(true), false, 0.15),
    imageId: createOptionalArbitrary(fc.constant(PHOTO_ID), null, photoShare),
  });
}

/** A page draft up to every limit. Each page has its own script and its own share of photos and sizes. */
export const pageDraftArbitrary = fc
  .record({
    vocabulary: fc.constantFrom(...VOCABULARIES, VOCABULARIES.flat()),
    photoShare: fc.constantFrom(0, 0, 0.3, 1),
    sizeShare: fc.constantFrom(0, 0.2, 1),
    maxPriceCents: fc.constantFrom(5000, 5000, MAX_PRICE_CENTS),
    maxItemCount: fc.constantFrom(3, 10, MAX_ITEMS_PER_PAGE),
  })
  .chain(profile =>
    fc.record({
      title: createOptionalArbitrary(
        createTextArbitrary(profile.vocabulary, MAX_PAGE_TITLE_LENGTH),
        '',
        0.85,
      ),
      backgroundImageId: createOptionalArbitrary(fc.constant(PHOTO_ID), null, 0.25),
      items: fc.array(createItemArbitrary(profile), { maxLength: profile.maxItemCount, size: 'max' }),
      hasFullScreenItem: fc.boolean(),
    }),
  )
  .map(({ hasFullScreenItem, items, ...page }) => ({
    ...page,
    items: items.map((item, index) => ({ ...item, fullScreen: hasFullScreenItem && index === 0 })),
  }));

export const layoutSettingsArbitrary = fc.record({
  orientation: fc.constantFrom(...ORIENTATIONS),
  textScale: fc.constantFrom(MIN_TEXT_SCALE, 1, 1, 1.25, MAX_TEXT_SCALE),
  locale: fc.constantFrom('en-GB', 'de-DE', 'ru-RU', 'ja-JP', 'ar-EG'),
});
