import { createNodeBoardEngine } from '../../../dev/node/createNodeBoardEngine';
import { renderPixels } from '../../../test/support/boardTestHelpers';
import { STYLE_IDS } from '../../domain/menu';
import { BOARD_BOUNDS } from '../layout/boardGeometry';
import { getRight } from '../layout/geometry';
import { getLineBounds, positionText, wrapText } from '../layout/textBlock';
import { getBoardStyle } from '../styles/getBoardStyle';

const FONT = getBoardStyle('woodgrain').fonts.name;
const FONT_SIZE = 100;
const SCALE = 0.2;
const ANCHORS = { left: { x: 200, y: 50 }, center: { x: 960, y: 50 }, right: { x: 1700, y: 50 } };

/** A private-use character, which every font draws as its missing-glyph box. */
const UNASSIGNED_CHARACTER = '\u{10FFFD}';

let engine;

beforeAll(async () => {
  engine = await createNodeBoardEngine();
});

/** Draws `text` in white on black. Returns its measured box and the drawn pixels. */
async function renderText(text, { font = FONT, maxWidth = Infinity, align = 'left' } = {}) {
  const scene = {
    orientation: 'landscape',
    fontRequest: { fonts: [font.asset], text, locale: 'en-GB' },
    images: [],
    compose({ measurer }) {
      const box = positionText(
        wrapText(measurer.shapeText(text, font), FONT_SIZE, maxWidth),
        'name',
        ANCHORS[align],
        align,
      );
      function drawScene(painter) {
        painter.drawRect(BOARD_BOUNDS.landscape, { color: 'black' });
        painter.drawText(box, { color: 'white' });
      }
      return { texts: [box], photos: [], draw: drawScene };
    },
  };
  const { texts } = await engine.loadScene(scene);
  return { box: texts[0], ...(await renderPixels(engine, scene, SCALE)) };
}

/** Returns the leftmost and rightmost ink between the top and the baseline of `line`. */
function findInkExtent(getPixel, line) {
  const inkColumns = [];
  for (let x = 0; x < BOARD_BOUNDS.landscape.width; x += 1 / SCALE) {
    for (let y = line.y; y < line.y + line.height; y += 1 / SCALE) {
      if (getPixel(x, y)[0] > 64) inkColumns.push(x);
    }
  }
  return { left: inkColumns[0], right: inkColumns.at(-1) };
}

async function measureWidth(text) {
  return (await renderText(text)).box.width;
}

describe.each(['left', 'center', 'right'])('%s-aligned text', align => {
  test.each([
    ['English', 'Slow roast shoulder of lamb with white beans and mint'],
    ['Arabic', 'دجاج مشوي على الفحم مع الخبز الطازج وصلصة الثوم'],
    ['Japanese', '炭火で焼いた鶏肉と季節の野菜の盛り合わせ'],
  ])('in %s is drawn on the lines that were measured', async (_language, text) => {
    const { box, getPixel } = await renderText(text, { maxWidth: 900, align });

    const errors = box.breaks.lines.flatMap((_line, lineIndex) => {
      const line = getLineBounds(box, lineIndex);
      const ink = findInkExtent(getPixel, line);
      return [Math.abs(ink.left - line.x), Math.abs(ink.right - getRight(line))];
    });
    expect(box.breaks.lines.length).toBeGreaterThan(1);
    expect(Math.max(...errors)).toBeLessThan(FONT_SIZE / 4);
  });
});

test.each([
  ['Thai', 'ข้าวผัด', 'กระเทียม'],
  ['Korean', '딸기 ', '아이스크림'],
])('%s breaks between words', async (_language, firstWords, lastWord) => {
  const text = firstWords + lastWord;
  const maxWidth = (await measureWidth(text)) - FONT_SIZE / 10;

  const { box } = await renderText(text, { maxWidth });

  expect(getLineBounds(box, 1).width).toBeCloseTo(await measureWidth(lastWord), 0);
});

test('a word wider than the line is reported as broken', async () => {
  const { box } = await renderText('🌶️ Käsespätzlepfanne', { maxWidth: 600 });

  expect(box.breaks.hasBrokenWord).toBe(true);
});

test('a break after multi-byte text is not reported as a broken word', async () => {
  const { box } = await renderText('Борщ 🌶️ сметана хлеб', { maxWidth: 600 });

  expect(box.breaks.hasBrokenWord).toBe(false);
});

test('Arabic text starts at the right', async () => {
  const text = `ب ${'\u00A0'.repeat(20)}WWW`;

  const { box, getPixel } = await renderText(text);

  const getLeftHalfPixel = (x, y) => (x < box.x + box.width / 2 ? getPixel(x, y) : [0]);
  const ink = findInkExtent(getLeftHalfPixel, getLineBounds(box, 0));
  expect(ink.right - ink.left).toBeGreaterThan(2 * FONT_SIZE);
});

describe.each(STYLE_IDS)('the %s style', styleId => {
  const { name, description } = getBoardStyle(styleId).fonts;

  test.each(['ở', 'Ж', 'λ', '餃', 'ラ', '饺', '김', 'ش', 'ש', 'ต', 'प', '🌶', '₫', '฿', '★'])(
    'has a glyph for %s',
    async character => {
      for (const font of [name, description]) {
        const missingGlyph = await renderText(UNASSIGNED_CHARACTER, { font });

        const { bytes } = await renderText(character, { font });

        expect(bytes.equals(missingGlyph.bytes)).toBe(false);
      }
    },
  );
});
