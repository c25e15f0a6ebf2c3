import { BOARD_BOUNDS } from '../../src/board/layout/boardGeometry';
import { renderPixels } from './boardTestHelpers';
import { getContrastRatio, getLuminance } from './contrast';

/** A pixel counts as part of a letter from this coverage, out of 255. */
const MIN_COVERAGE = 160;
const ALPHA_CHANNEL = 3;

/** A copy of a title that is blurred less than this, in em, is the glass of its neon tube. */
const MAX_GLASS_BLUR = 0.04;

/** Returns `scene`, drawn with the painter that `wrapPainter` returns. */
function wrapScene(scene, wrapPainter) {
  function composeScene(tools) {
    const composition = scene.compose(tools);
    return { ...composition, draw: painter => composition.draw(wrapPainter(painter)) };
  }
  return { ...scene, compose: composeScene };
}

/** Draws everything but the letters, so what lies behind them shows: texture, photo, scrim and glow. */
function createBackgroundPainter(painter) {
  const layers = [];
  return {
    ...painter,
    drawLayer(layer, draw) {
      layers.push(layer);
      painter.drawLayer(layer, draw);
      layers.pop();
    },
    drawText(text, paint) {
      const isGlow = layers.some(layer => layer.blur > MAX_GLASS_BLUR * text.fontSize);
      const isEraser = layers.at(-1)?.blendMode === 'destinationOut';
      if (isGlow || isEraser) painter.drawText(text, paint);
    },
  };
}

/** Draws only the letters, so the image's alpha is their coverage, and adds each text to `texts`. */
function createCoveragePainter(painter, texts) {
  const shapeMethods = ['drawRect', 'drawCircle', 'drawLine', 'drawPath', 'drawAsset', 'drawPhoto'];
  return {
    ...painter,
    ...Object.fromEntries(shapeMethods.map(name => [name, () => {}])),
    drawLayer: (layer, draw) => layer.blur || layer.blendMode || draw(),
    drawText(text, paint) {
      if (paint.offset || paint.outline) return;
      texts.push(text);
      painter.drawText(text, paint);
    },
  };
}

function listLetterOffsets(box, coverage, width, scale) {
  const offsets = [];
  for (let y = Math.floor(box.y * scale); y < (box.y + box.height) * scale; y++) {
    for (let x = Math.floor(box.x * scale); x < (box.x + box.width) * scale; x++) {
      const offset = 4 * (y * width + x);
      if (coverage[offset + ALPHA_CHANNEL] >= MIN_COVERAGE) offsets.push(offset);
    }
  }
  return offsets;
}

/** Subtracts the background from partly covered pixels, and averages what remains. */
function getMeanLetterColor(offsets, { slide, background, coverage }) {
  const sumPixelValues = getValue =>
    offsets.reduce((sum, offset) => sum + getValue(offset, coverage[offset + ALPHA_CHANNEL] / 255), 0);
  const totalAlpha = sumPixelValues((_offset, alpha) => alpha);
  return [0, 1, 2].map(
    channel =>
      sumPixelValues(
        (offset, alpha) => slide[offset + channel] - (1 - alpha) * background[offset + channel],
      ) / totalAlpha,
  );
}

/** Returns, for each text of the scene, the contrast of its mean color with the worst pixel behind it. */
export async function measureTextContrast(engine, scene, scale) {
  const renderBytes = async variant => (await renderPixels(engine, variant, scale)).bytes;
  const drawnTexts = [];
  const images = {
    slide: await renderBytes(scene),
    background: await renderBytes(wrapScene(scene, createBackgroundPainter)),
    coverage: await renderBytes(wrapScene(scene, painter => createCoveragePainter(painter, drawnTexts))),
  };
  // The scene's own box of a title is the one after rotation.
  const titles = (await engine.loadScene(scene)).texts.filter(text => text.role === 'title');
  const width = Math.round(BOARD_BOUNDS[scene.orientation].width * scale);

  return [...titles, ...drawnTexts.filter(text => text.role !== 'title')].map(box => {
    const offsets = listLetterOffsets(box, images.coverage, width, scale);
    if (offsets.length === 0) throw new Error(`No pixel of "${box.text}" is drawn at scale ${scale}`);
    const letterLuminance = getLuminance(getMeanLetterColor(offsets, images));
    const ratio = offsets.reduce((lowestRatio, offset) => {
      const backgroundLuminance = getLuminance([...images.background.subarray(offset, offset + 3)]);
      return Math.min(lowestRatio, getContrastRatio(letterLuminance, backgroundLuminance));
    }, Infinity);
    return { text: box.text, ratio };
  });
}
