import type { Orientation } from '../../domain/menu';
import type { Painter } from '../drawing/Painter';
import { BOARD_BOUNDS } from '../layout/boardGeometry';
import { fitText } from '../layout/fitText';
import { getCenter, insetRect, listCorners, type Rect } from '../layout/geometry';
import { positionText, wrapText } from '../layout/textBlock';
import type { FontSpec } from '../layout/TextMeasurer';
import type { Scene } from './Scene';

const DARK_COLOR = '#14171B';
const BRIGHT_COLOR = '#FFC53D';

const NAME_FONT: FontSpec = {
  asset: 'oswald/500Medium/Oswald_500Medium.ttf',
  lineHeight: 1.15,
  tracking: 0.02,
  letterCase: 'upper',
};
const CAPTION_FONT: FontSpec = { ...NAME_FONT, tracking: 0.18 };

const CAPTION = { text: 'This screen is', fontSize: 60 };
const NAME = { maxFontSize: 340, maxHeight: 480, inset: { landscape: 210, portrait: 120 } };
const BRACKET = { insetX: 108, insetY: 84, length: 130, width: 24 };

function drawBrackets(painter: Painter, board: Rect, color: string): void {
  const center = getCenter(board);
  for (const { x, y } of listCorners(insetRect(board, BRACKET.insetX, BRACKET.insetY))) {
    const endX = x + Math.sign(center.x - x) * BRACKET.length;
    const endY = y + Math.sign(center.y - y) * BRACKET.length;
    painter.drawPath(`M${endX} ${y}H${x}V${endY}`, { color, strokeWidth: BRACKET.width });
  }
}

/** Returns one phase of the flashing slide that names a TV. It has no style, so it stands out from any menu. */
export function createIdentifyScene(name: string, orientation: Orientation, isInverted: boolean): Scene {
  const board = BOARD_BOUNDS[orientation];
  const [color, backgroundColor] = isInverted ? [BRIGHT_COLOR, DARK_COLOR] : [DARK_COLOR, BRIGHT_COLOR];
  return {
    contentKey: `identify ${orientation} ${isInverted} ${name}`,
    transitionKey: 'identify',
    orientation,
    fontRequest: { fonts: [NAME_FONT.asset], text: name, locale: 'en' },
    images: [],
    compose({ measurer }) {
      const nameBounds = { width: board.width - 2 * NAME.inset[orientation], height: NAME.maxHeight };
      const nameBlock = fitText(measurer.shapeText(name, NAME_FONT), NAME.maxFontSize, nameBounds);
      const caption = wrapText(measurer.shapeText(CAPTION.text, CAPTION_FONT), CAPTION.fontSize);
      const { x, y: centerY } = getCenter(board);
      const top = centerY - (caption.height + nameBlock.height) / 2;
      const texts = [
        positionText(caption, 'caption', { x, y: top }, 'center'),
        positionText(nameBlock, 'title', { x, y: top + caption.height }, 'center'),
      ];

      function drawScene(painter: Painter): void {
        painter.drawRect(board, { color: backgroundColor });
        drawBrackets(painter, board, color);
        for (const text of texts) painter.drawText(text, { color });
      }

      return { texts, photos: [], draw: drawScene };
    },
  };
}
