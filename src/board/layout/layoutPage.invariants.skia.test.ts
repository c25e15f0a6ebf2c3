import fc from 'fast-check';
import { createNodeBoardEngine } from '../../../dev/node/createNodeBoardEngine';
import { layoutSettingsArbitrary, pageDraftArbitrary } from '../../../test/factories/boardArbitraries';
import { createBoardMenu, layoutDraft } from '../../../test/support/boardTestHelpers';
import {
  findMissingContent,
  findOverlaps,
  findShapesOutsideSafeArea,
  findUndersizedTexts,
} from '../../../test/support/findLayoutFaults';
import { STYLE_IDS } from '../../domain/menu';
import { listSlideTexts } from './slideContents';

const SEED = 20270110;
const PAGE_COUNT = 40;

let engine;

beforeAll(async () => {
  engine = await createNodeBoardEngine();
});

function describeLines(slides) {
  return slides
    .flatMap(listSlideTexts)
    .map(({ text, x, y, fontSize, breaks }) => [text, x, y, fontSize, breaks.lines]);
}

describe.each(STYLE_IDS)('generated pages in the %s style', styleId => {
  function assertForAllPages(check) {
    return fc.assert(
      fc.asyncProperty(pageDraftArbitrary, layoutSettingsArbitrary, (page, settings) =>
        check(page, { ...settings, styleId }),
      ),
      { seed: SEED + STYLE_IDS.indexOf(styleId), numRuns: PAGE_COUNT },
    );
  }

  test('every item appears once, in order, with its whole text', () =>
    assertForAllPages(async (page, settings) => {
      const slides = await layoutDraft(engine, page, settings);

      expect(findMissingContent(slides, createBoardMenu(page, settings).pages[0])).toEqual([]);
    }));

  test('no text, badge or photo overlaps another', () =>
    assertForAllPages(async (page, settings) => {
      const slides = await layoutDraft(engine, page, settings);

      expect(findOverlaps(slides)).toEqual([]);
    }));

  test('everything stays inside the 5% safe area', () =>
    assertForAllPages(async (page, settings) => {
      const slides = await layoutDraft(engine, page, settings);

      expect(findShapesOutsideSafeArea(slides, settings.orientation)).toEqual([]);
    }));

  test('at text scale 1, names are at least 30 px and descriptions at least 22 px', () =>
    assertForAllPages(async (page, settings) => {
      const slides = await layoutDraft(engine, page, { ...settings, textScale: 1 });

      expect(findUndersizedTexts(slides)).toEqual([]);
    }));

  test('a TV computes the layout of a phone that has measured the same text at other sizes', async () => {
    const phoneEngine = await createNodeBoardEngine();

    await assertForAllPages(async (page, settings) => {
      await layoutDraft(phoneEngine, page, { ...settings, textScale: 1.1 });

      const phoneSlides = await layoutDraft(phoneEngine, page, settings);

      expect(describeLines(phoneSlides)).toEqual(describeLines(await layoutDraft(engine, page, settings)));
    });
  });
});
