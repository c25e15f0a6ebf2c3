import { DEFAULT_GLOW } from '../../domain/menu';
import { drawBackdrop } from '../drawing/drawBackdrop';
import type { Painter } from '../drawing/Painter';
import { BOARD_BOUNDS, TEXT_BOXES } from '../layout/boardGeometry';
import { fitText } from '../layout/fitText';
import { getCenter } from '../layout/geometry';
import { layoutStandaloneTitle } from '../layout/layoutTitle';
import { getRotatedTitleBox } from '../layout/slideContents';
import { positionText } from '../layout/textBlock';
import type { FontSpec, TextMeasurer } from '../layout/TextMeasurer';
import type { ColoredText, StyleContext } from '../styles/BoardStyle';
import { CHALKS } from '../styles/chalk/chalkStrokes';
import { chalkStyle } from '../styles/chalk/chalkStyle';
import { listStyleFonts } from '../styles/listStyleFonts';
import { BASE_FONT_ASSET } from '../text/createFontLibrary';
import type { Composition, Scene } from './Scene';

const BOARD = BOARD_BOUNDS.landscape;
const BOX = TEXT_BOXES.landscape;
const CENTER_X = getCenter(BOARD).x;

const TITLE = { title: 'Ready for a menu', titleScale: 1.14, centerY: 226 };
const STEP_LAYOUT = {
  pitch: 540,
  iconY: 512,
  textY: 603,
  fontSize: 44,
  textSize: { width: 400, height: 110 },
};
/** In em. Too low for two lines, so a long name shrinks. */
const MAX_SINGLE_LINE_HEIGHT = 1.5;
const ICON_PAINT = { strokeWidth: 5, hasRoundCaps: true };
const ARROW_PAINT = { color: CHALKS.blue, strokeWidth: 3, hasRoundCaps: true };
const ADDRESS_FONT: FontSpec = { asset: BASE_FONT_ASSET, lineHeight: 1.2, tracking: 0.02 };

/** The paths are centered on the origin. */
const ARROW_PATH = 'M-100 4Q0 -38 99 0M74 -23L100 0L68 6';
const STEPS = [
  {
    text: 'Join the same Wi-Fi as this TV',
    color: CHALKS.cyan,
    icon: 'M-71 -15Q0 -75 71 -15M-48 6Q0 -35 48 6M-26 26Q0 2 26 26M-3 48a3 3 0 1 0 6 0a3 3 0 1 0 -6 0',
  },
  {
    text: 'Open the app and tap Screens',
    color: CHALKS.yellow,
    icon: 'M-27 -66Q0 -64 26 -66Q39 -65 38 -52Q37 0 39 50Q38 64 25 64Q0 62 -27 64Q-40 63 -39 50Q-41 0 -38 -53Q-38 -65 -27 -66M-18 -32H18M-18 -12H18M-18 8H6M-7 45H7',
  },
  {
    text: 'Pick this screen and publish',
    color: CHALKS.pink,
    icon: 'M-84 -59Q0 -55 84 -58Q82 -10 84 38Q0 35 -82 39Q-85 -10 -84 -59M0 38V60M-32 60H32M-24 -10L-6 8L29 -28',
  },
];

function getStepX(stepIndex: number): number {
  return CENTER_X + (stepIndex - 1) * STEP_LAYOUT.pitch;
}

function layoutTexts(name: string, address: string, measurer: TextMeasurer): ColoredText[] {
  const { fonts } = chalkStyle;
  const steps = STEPS.map(({ text }, stepIndex) => {
    const block = fitText(measurer.shapeText(text, fonts.name), STEP_LAYOUT.fontSize, STEP_LAYOUT.textSize);
    const anchor = { x: getStepX(stepIndex), y: STEP_LAYOUT.textY };
    return { text: positionText(block, 'description', anchor, 'center'), color: CHALKS.white };
  });
  const identity = [
    { text: 'This screen is called', font: fonts.description, fontSize: 36, y: 790, color: CHALKS.blue },
    { text: name, font: fonts.name, fontSize: 80, y: 838, color: CHALKS.yellow },
    { text: address, font: ADDRESS_FONT, fontSize: 30, y: 964, color: CHALKS.blue },
  ].map(({ text, font, fontSize, y, color }) => {
    const lineSize = { width: BOX.width, height: MAX_SINGLE_LINE_HEIGHT * fontSize };
    const block = fitText(measurer.shapeText(text, font), fontSize, lineSize);
    return { text: positionText(block, 'caption', { x: CENTER_X, y }, 'center'), color };
  });
  return [...steps, ...identity];
}

function drawStepIcons(painter: Painter): void {
  STEPS.forEach(({ icon, color }, stepIndex) => {
    const offset = { x: getStepX(stepIndex), y: STEP_LAYOUT.iconY };
    painter.drawTransformed({ offset }, () => painter.drawPath(icon, { ...ICON_PAINT, color }));
    if (stepIndex === 0) return;
    const arrowOffset = { ...offset, x: offset.x - STEP_LAYOUT.pitch / 2 };
    painter.drawTransformed({ offset: arrowOffset }, () => painter.drawPath(ARROW_PATH, ARROW_PAINT));
  });
}

function composeWaitingSlide(name: string, address: string, measurer: TextMeasurer): Composition {
  const title = layoutStandaloneTitle({ ...TITLE, box: BOX }, chalkStyle, measurer);
  const texts = layoutTexts(name, address, measurer);

  function drawScene(painter: Painter): void {
    const context: StyleContext = {
      board: BOARD,
      surface: BOARD,
      box: BOX,
      backdrop: 'texture',
      glow: DEFAULT_GLOW.chalk,
      title,
    };
    drawBackdrop(painter, { kind: 'texture' }, chalkStyle, 'landscape');
    chalkStyle.drawTitle(painter, title, context);
    chalkStyle.drawTextLayer(painter, BOX, () => {
      drawStepIcons(painter);
      for (const { text, color } of texts) painter.drawText(text, { color });
    });
  }

  return {
    texts: [getRotatedTitleBox(title), ...texts.map(({ text }) => text)],
    photos: [],
    draw: drawScene,
  };
}

/** Returns the slide of a TV that has no menu yet. */
export function createWaitingScene(name: string, address: string): Scene {
  return {
    contentKey: `waiting ${address} ${name}`,
    transitionKey: 'waiting',
    orientation: 'landscape',
    fontRequest: { fonts: listStyleFonts(chalkStyle), text: name, locale: 'en' },
    images: [chalkStyle.textures.landscape, ...chalkStyle.images],
    compose: ({ measurer }) => composeWaitingSlide(name, address, measurer),
  };
}
