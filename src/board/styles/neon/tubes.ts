import type { Painter } from '../../drawing/Painter';
import type { TextBox } from '../../layout/SlideLayout';
import { drawTextHalo } from '../common/textEffects';

interface Gas {
  color: string;
  glassColor: string;
  coreColor: string;
}

export const GASES = {
  magenta: { color: '#F5107A', glassColor: '#FF5FAA', coreColor: '#FFF7FB' },
  cyan: { color: '#19CFFF', glassColor: '#19CFFF', coreColor: '#EAFCFF' },
  amber: { color: '#FF9F1C', glassColor: '#FF9F1C', coreColor: '#FFF4DC' },
} satisfies Record<string, Gas>;

/** One stroke along a tube. `width` and `blur` are in tube widths. */
interface TubePass {
  color: string;
  width: number;
  blur: number;
  opacity: number;
}

const SHADOW_OFFSET = { x: 5, y: 10 };
const SHADOW_PASS: TubePass = { color: 'black', width: 1, blur: 0.4, opacity: 0.6 };

/** The width of a letter's own strokes, in tube widths. */
const STEM_WIDTH = 0.6;

/** From back to front. The tube stays lit at glow 0. */
function listLightPasses({ color, glassColor, coreColor }: Gas, glow: number): TubePass[] {
  return [
    { color, width: 2.2, blur: 2.2, opacity: 0.3 * glow },
    { color, width: 1.45, blur: 0.6, opacity: 0.2 + 0.2 * glow },
    { color, width: 1.3, blur: 0.42, opacity: 0.3 + 0.6 * glow },
    { color: glassColor, width: 0.95, blur: 0, opacity: 1 },
    { color: coreColor, width: 0.45, blur: 0, opacity: 1 },
  ];
}

function drawPasses(painter: Painter, gas: Gas, glow: number, drawPass: (pass: TubePass) => void): void {
  painter.drawTransformed({ offset: SHADOW_OFFSET }, () => drawPass(SHADOW_PASS));
  listLightPasses(gas, glow).forEach(drawPass);
}

/** Draws a tube of `tubeWidth` board pixels along `path`. */
export function drawPathTube(
  painter: Painter,
  path: string,
  tubeWidth: number,
  gas: Gas,
  glow: number,
): void {
  drawPasses(painter, gas, glow, ({ color, width, blur, opacity }) =>
    painter.drawPath(path, {
      color,
      opacity,
      strokeWidth: width * tubeWidth,
      blur: blur * tubeWidth,
      hasRoundCaps: true,
    }),
  );
}

/** Draws the letters of `text` as a tube of `tubeWidth` em. */
export function drawTextTube(
  painter: Painter,
  text: TextBox,
  tubeWidth: number,
  gas: Gas,
  glow: number,
): void {
  drawPasses(painter, gas, glow, ({ color, width, blur, opacity }) => {
    const paint = { color, outline: Math.max(0, width - STEM_WIDTH) * tubeWidth };
    if (blur === 0) painter.drawText(text, paint);
    else drawTextHalo(painter, text, paint, { blur: blur * tubeWidth * text.fontSize, opacity });
  });
}
