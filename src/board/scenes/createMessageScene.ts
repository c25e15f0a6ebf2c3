import type { MenuAppearance } from '../../domain/menu';
import { drawBackdrop } from '../drawing/drawBackdrop';
import type { Painter } from '../drawing/Painter';
import { BOARD_BOUNDS, TEXT_BOXES } from '../layout/boardGeometry';
import { fitText } from '../layout/fitText';
import { getCenter, insetRect } from '../layout/geometry';
import type { RoleFont } from '../layout/LayoutStyle';
import { layoutStandaloneTitle } from '../layout/layoutTitle';
import { getRotatedTitleBox } from '../layout/slideContents';
import type { TextBox, TextRole } from '../layout/SlideLayout';
import { positionText } from '../layout/textBlock';
import type { TextMeasurer } from '../layout/TextMeasurer';
import type { ColoredText, StyleContext } from '../styles/BoardStyle';
import { getBoardStyle } from '../styles/getBoardStyle';
import { listStyleFonts } from '../styles/listStyleFonts';
import type { Composition, Scene } from './Scene';

const TITLE_SCALE = 1.75;
const TEXT_INSET = 40;

/** Offsets from the middle of the board: to the center of the title, and to the top of each line. */
const TITLE_OFFSET = -125;
const CAPTION = { fontSize: 54, offset: 150, maxHeight: 76 };
const DETAIL = { fontSize: 84, offset: 226, maxHeight: 116 };

type Appearance = Omit<MenuAppearance, 'textScale'>;

/** A large title over up to two lines. An empty line is left out. */
interface BoardMessage {
  title: string;
  caption: string;
  detail: string;
}

function composeMessage(message: BoardMessage, appearance: Appearance, measurer: TextMeasurer): Composition {
  const { styleId, orientation, glow } = appearance;
  const style = getBoardStyle(styleId);
  const board = BOARD_BOUNDS[orientation];
  const box = TEXT_BOXES[orientation];
  const center = getCenter(board);

  function layoutLine(text: string, role: TextRole, font: RoleFont, line: typeof CAPTION): TextBox {
    const bounds = { width: insetRect(box, TEXT_INSET).width, height: line.maxHeight };
    const block = fitText(measurer.shapeText(text, font), line.fontSize * (font.sizeRatio ?? 1), bounds);
    return positionText(block, role, { x: center.x, y: center.y + line.offset }, 'center');
  }

  const lines: ColoredText[] = [];
  if (message.caption) {
    const text = layoutLine(message.caption, 'description', style.fonts.description, CAPTION);
    lines.push({ text, color: style.colors.description });
  }
  if (message.detail) {
    const line = message.caption ? DETAIL : { ...DETAIL, offset: CAPTION.offset };
    lines.push({
      text: layoutLine(message.detail, 'name', style.fonts.name, line),
      color: style.colors.name,
    });
  }
  const centerY = center.y + (lines.length > 0 ? TITLE_OFFSET : 0);
  const title = layoutStandaloneTitle(
    { box, title: message.title, titleScale: TITLE_SCALE, centerY },
    style,
    measurer,
  );

  function drawScene(painter: Painter): void {
    const context: StyleContext = { board, surface: board, box, backdrop: 'texture', glow, title };
    drawBackdrop(painter, { kind: 'texture' }, style, orientation);
    style.drawFrame(painter, context);
    style.drawTitle(painter, title, context);
    if (glow > 0) style.drawGlow(painter, { texts: lines, bounds: box, nameSize: DETAIL.fontSize, glow });
    style.drawTextLayer(painter, box, () => {
      for (const { text, color } of lines) painter.drawText(text, { color });
    });
  }

  return {
    texts: [getRotatedTitleBox(title), ...lines.map(line => line.text)],
    photos: [],
    draw: drawScene,
  };
}

/** Returns a slide that shows `message` in the menu's style. */
export function createMessageScene(message: BoardMessage, appearance: Appearance, locale: string): Scene {
  const { styleId, orientation, glow } = appearance;
  const style = getBoardStyle(styleId);
  const text = JSON.stringify(message);
  const key = `message ${styleId} ${orientation} ${glow} ${locale} ${text}`;
  return {
    contentKey: key,
    transitionKey: key,
    orientation,
    fontRequest: { fonts: listStyleFonts(style), text, locale },
    images: [style.textures[orientation], ...style.images],
    compose: ({ measurer }) => composeMessage(message, appearance, measurer),
  };
}
