import type { Point, Rect } from './geometry';
import type { TextAlign, TextBox, TextRole } from './SlideLayout';
import type { LineBreaks, ShapedText } from './TextMeasurer';

const DEFAULT_CAP_HEIGHT = 0.7;
const BALANCE_STEP_COUNT = 6;

/** Text with a size and line breaks, but no position yet. Lengths are in board pixels. */
export interface TextBlock {
  shaped: ShapedText;
  fontSize: number;
  breaks: LineBreaks;
  width: number;
  height: number;
  lineCount: number;
}

export function wrapText(shaped: ShapedText, fontSize: number, maxWidth = Infinity): TextBlock {
  const breaks = shaped.breakLines(maxWidth / fontSize);
  return {
    shaped,
    fontSize,
    breaks,
    width: breaks.width * fontSize,
    height: breaks.height * fontSize,
    lineCount: breaks.lines.length,
  };
}

/** Evens out the lines: returns the narrowest wrapping, down to `minWidth`, that is as good as `block`. */
export function balanceText(
  block: TextBlock,
  minWidth: number,
  isAcceptable: (candidate: TextBlock) => boolean = () => true,
): TextBlock {
  if (block.lineCount === 1) return block;
  let best = block;
  let rejectedWidth = minWidth;
  for (let step = 0; step < BALANCE_STEP_COUNT && rejectedWidth < best.width; step++) {
    const width = (rejectedWidth + best.width) / 2;
    const candidate = wrapText(block.shaped, block.fontSize, width);
    const hasNewBrokenWord = candidate.breaks.hasBrokenWord && !block.breaks.hasBrokenWord;
    const isEquivalent = candidate.height <= block.height && !hasNewBrokenWord;
    if (isEquivalent && isAcceptable(candidate)) best = candidate;
    else rejectedWidth = width;
  }
  return best;
}

function getAlignedLeft(anchorX: number, width: number, align: TextAlign): number {
  return anchorX - { left: 0, center: width / 2, right: width }[align];
}

/** `anchor` is the top of the text at its left edge, center or right edge, according to `align`. */
export function positionText(
  block: TextBlock,
  role: TextRole,
  anchor: Point,
  align: TextAlign = 'left',
): TextBox {
  const { shaped, fontSize, breaks, width, height } = block;
  const x = getAlignedLeft(anchor.x, width, align);
  return {
    role,
    text: shaped.text,
    font: shaped.font,
    fontSize,
    align,
    breaks,
    x,
    y: anchor.y,
    width,
    height,
  };
}

/** Positions the text so that the capitals of its lines are centered on `anchor.y`. */
export function positionTextByMiddle(
  block: TextBlock,
  role: TextRole,
  anchor: Point,
  align: TextAlign,
): TextBox {
  const { firstLine, lastLine } = block.breaks;
  const capHeight = block.shaped.font.capHeight ?? DEFAULT_CAP_HEIGHT;
  const middle = ((firstLine.baseline - capHeight + lastLine.baseline) / 2) * block.fontSize;
  return positionText(block, role, { x: anchor.x, y: anchor.y - middle }, align);
}

/** Returns the rectangle of a line from the top of its capitals to its baseline. Negative indexes count back. */
export function getLineBounds(box: TextBox, lineIndex: number): Rect {
  const line = box.breaks.lines.at(lineIndex);
  if (!line)
    throw new RangeError(`lineIndex must be below ${box.breaks.lines.length}, received ${lineIndex}`);
  const width = line.width * box.fontSize;
  const height = (box.font.capHeight ?? DEFAULT_CAP_HEIGHT) * box.fontSize;
  const x = box.x - getAlignedLeft(0, box.width - width, box.align);
  return { x, y: box.y + line.baseline * box.fontSize - height, width, height };
}
