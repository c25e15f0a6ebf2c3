import { createNodeBoardEngine } from '../../../dev/node/createNodeBoardEngine';
import { renderPixels } from '../../../test/support/boardTestHelpers';
import { STRINGS_BY_LANGUAGE } from '../../domain/boardStrings/getBoardStrings';
import { ORIENTATIONS, STYLE_IDS } from '../../domain/menu';
import { BOARD_BOUNDS } from '../layout/boardGeometry';
import { getBottom, getRight, insetRect } from '../layout/geometry';
import { createBlankScene } from './createBlankScene';
import { createIdentifyScene } from './createIdentifyScene';
import { createMessageScene } from './createMessageScene';
import { createWaitingScene } from './createWaitingScene';

const LONGEST_NAME = 'W'.repeat(30);

let engine;

beforeAll(async () => {
  engine = await createNodeBoardEngine();
});

/** Returns the texts that leave the 5% safe area or overlap another. */
async function findMisplacedTexts(scene) {
  const { texts } = await engine.loadScene(scene);
  const board = BOARD_BOUNDS[scene.orientation];
  const safeArea = insetRect(board, 0.05 * board.width, 0.05 * board.height);
  const isSafe = box =>
    box.x >= safeArea.x &&
    box.y >= safeArea.y &&
    getRight(box) <= getRight(safeArea) &&
    getBottom(box) <= getBottom(safeArea);
  const isOverlapping = (a, b) =>
    a !== b && a.x < getRight(b) && b.x < getRight(a) && a.y < getBottom(b) && b.y < getBottom(a);
  return texts
    .filter(box => !isSafe(box) || texts.some(other => isOverlapping(box, other)))
    .map(box => box.text);
}

describe.each(ORIENTATIONS)('in %s', orientation => {
  test.each(STYLE_IDS)('the closed slide of the %s style fits in every language', async styleId => {
    for (const [locale, strings] of Object.entries(STRINGS_BY_LANGUAGE)) {
      const detail = strings.dayAtTime.replace('{day}', strings.weekdays[0]).replace('{time}', '10:30 PM');
      const message = { title: strings.closed, caption: strings.openAgain, detail };

      const scene = createMessageScene(message, { styleId, orientation, glow: 0 }, locale);

      expect(await findMisplacedTexts(scene)).toEqual([]);
    }
  });

  test.each(STYLE_IDS)('an upcoming slide of the %s style fits the longest title', async styleId => {
    const message = { title: 'W'.repeat(40), caption: '', detail: 'from 11:30' };

    const scene = createMessageScene(message, { styleId, orientation, glow: 0 }, 'en');

    expect(await findMisplacedTexts(scene)).toEqual([]);
  });

  test('the identify slide fits the longest name', async () => {
    expect(await findMisplacedTexts(createIdentifyScene(LONGEST_NAME, orientation, false))).toEqual([]);
  });
});

test.each(['Bar', LONGEST_NAME, 'بار الواجهة'])('the waiting slide fits the name %s', async name => {
  expect(await findMisplacedTexts(createWaitingScene(name, '192.168.100.100:65535'))).toEqual([]);
});

test.each([
  ['blank', createBlankScene('landscape'), [0, 0, 0]],
  ['identify', createIdentifyScene('Bar', 'landscape', false), [0xff, 0xc5, 0x3d]],
  ['inverted identify', createIdentifyScene('Bar', 'landscape', true), [0x14, 0x17, 0x1b]],
])('the %s slide has its background color', async (_name, scene, expectedColor) => {
  expect((await renderPixels(engine, scene, 0.1)).getPixel(0, 0)).toEqual(expectedColor);
});
