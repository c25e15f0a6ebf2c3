import type { ImageAssetName } from '../../assets/bundledAssets';
import { getInkBounds } from '../../drawing/effects';
import type { Painter } from '../../drawing/Painter';
import { getBottom, getCenter, getRight, type Point, type Rect } from '../../layout/geometry';
import type { HeaderInput, TitleSlot } from '../../layout/LayoutStyle';
import type { TextBox, TitleLayout } from '../../layout/SlideLayout';
import type { FontSpec } from '../../layout/TextMeasurer';
import type { StyleContext } from '../BoardStyle';
import { drawHeaderOrnaments } from '../common/drawHeaderOrnaments';
import { fitLineHeight } from '../common/header';
import { drawTextHalo, drawWithDust } from '../common/textEffects';

export const INKS = {
  black: '#231C17',
  red: '#BC3520',
  mustard: '#DE9F2E',
  yellow: '#FFDC86',
  title: '#951E0E',
};

export const TITLE_FONT: FontSpec = {
  asset: 'playfair-display/800ExtraBold/PlayfairDisplay_800ExtraBold.ttf',
  lineHeight: 1,
  tracking: -0.015,
};

/** From right to left. */
export const TILE_ASSETS: ImageAssetName[] = [
  'ornaments/paper-flower.png',
  'ornaments/paper-wheat.png',
  'ornaments/paper-star.png',
  'ornaments/paper-bowls.png',
];

/** Lengths at title scale 1. */
export const MASTHEAD_HEIGHT = 186;
const TITLE_SIZE = 176;
const TILE = { size: 72, gap: 7, titleGap: 56, ruleGap: 18 };

const RULES = { gap: 6, thickWidth: 8, thinWidth: 2, pitch: 14 };
const MIN_TILE_COLUMN_COUNT = 2;
const MASTHEAD_TILE_ROW_COUNT = 2;
const UPPER_ROW_SHIFT = 2;
const DUST = { title: 0.13, tiles: 0.26 };
const IMPRESSION = { color: '#FFFFFFB3', offset: { x: 1, y: 1.6 } };

/** Lengths in em. Playfair Display sits low in its line, so `lift` centers its letters. */
const LETTERING = { lift: 0.085, standaloneRuleGap: 0.14 };
const GLOW = { outline: 0.15, blur: 0.1, opacity: 0.85 };

export function getTitleSlot({ box, title, titleScale }: HeaderInput): TitleSlot {
  const fontSize = TITLE_SIZE * titleScale;
  return {
    font: fitLineHeight(TITLE_FONT, title),
    fontSize,
    bounds: { ...box, height: fontSize },
    align: 'left',
  };
}

function drawDoubleRule(painter: Painter, span: Rect, y: number): void {
  painter.drawRect({ ...span, y, height: RULES.thickWidth }, { color: INKS.black });
  painter.drawRect({ ...span, y: y + RULES.pitch, height: RULES.thinWidth }, { color: INKS.black });
}

function countTiles(width: number, scale: number): number {
  return Math.floor((width / scale + TILE.gap) / (TILE.size + TILE.gap));
}

/** Draws tiles leftward and upward from `corner`. */
function drawTiles(
  painter: Painter,
  corner: Point,
  columnCount: number,
  rowCount: number,
  scale: number,
): void {
  const size = TILE.size * scale;
  const pitch = (TILE.size + TILE.gap) * scale;
  const width = columnCount * pitch;
  const height = rowCount * pitch;
  drawWithDust(painter, { x: corner.x - width, y: corner.y - height, width, height }, DUST.tiles, () => {
    for (let row = 0; row < rowCount; row++) {
      for (let column = 0; column < columnCount; column++) {
        const asset = TILE_ASSETS[(column + row * UPPER_ROW_SHIFT) % TILE_ASSETS.length];
        const tile = {
          x: corner.x - column * pitch - size,
          y: corner.y - row * pitch - size,
          width: size,
          height: size,
        };
        if (asset) painter.drawAsset(asset, tile);
      }
    }
  });
}

function drawMasthead(painter: Painter, { text, titleScale }: TitleLayout, box: Rect): void {
  const ruleY = box.y + MASTHEAD_HEIGHT * titleScale + RULES.gap;
  drawDoubleRule(painter, box, ruleY);
  const columnCount = countTiles(getRight(box) - getRight(text) - TILE.titleGap * titleScale, titleScale);
  if (columnCount < MIN_TILE_COLUMN_COUNT) return;
  drawTiles(
    painter,
    { x: getRight(box), y: ruleY - TILE.ruleGap * titleScale },
    columnCount,
    MASTHEAD_TILE_ROW_COUNT,
    titleScale,
  );
}

function drawStandaloneOrnaments(painter: Painter, text: TextBox): void {
  drawDoubleRule(painter, text, getBottom(text) + LETTERING.standaloneRuleGap * text.fontSize);
  const columnCount = Math.max(1, countTiles(text.width, 1));
  const rowWidth = columnCount * (TILE.size + TILE.gap) - TILE.gap;
  drawTiles(
    painter,
    { x: getCenter(text).x + rowWidth / 2, y: text.y - 2 * TILE.ruleGap },
    columnCount,
    1,
    1,
  );
}

export function drawTitle(painter: Painter, title: TitleLayout, { box, glow }: StyleContext): void {
  const lift = title.text.font === TITLE_FONT ? LETTERING.lift * title.text.fontSize : 0;
  const text = { ...title.text, y: title.text.y - lift };
  const halo = { blur: GLOW.blur * text.fontSize, opacity: GLOW.opacity * glow };
  drawTextHalo(painter, text, { color: INKS.yellow, outline: GLOW.outline }, halo);
  if (title.isStandalone) drawStandaloneOrnaments(painter, title.text);
  else
    drawHeaderOrnaments(painter, title, box, leftToRightTitle =>
      drawMasthead(painter, leftToRightTitle, box),
    );
  painter.drawText(text, IMPRESSION);
  drawWithDust(painter, getInkBounds(text), DUST.title, () => painter.drawText(text, { color: INKS.title }));
}
