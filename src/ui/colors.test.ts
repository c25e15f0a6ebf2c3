import { getContrastRatio, getLuminance } from '../../test/support/contrast';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

const SURFACES = ['background', 'backgroundSheet', 'surface', 'fill'];

const TEXT_BACKGROUNDS = {
  textPrimary: [...SURFACES, 'surfaceSelected', 'accentSubtle', 'successSubtle', 'dangerSubtle'],
  textSecondary: SURFACES,
  success: SURFACES,
  danger: [...SURFACES, 'dangerSubtle'],
  accentText: [...SURFACES, 'accentSubtle'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onStatus: ['success', 'danger'],
  onPreview: ['previewBackground', 'previewFill'],
  onPreviewSecondary: ['previewBackground'],
};

/** `color` is "#RRGGBB". */
function getHexLuminance(color) {
  return getLuminance([1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16)));
}

function getHexContrast(firstColor, secondColor) {
  return getContrastRatio(getHexLuminance(firstColor), getHexLuminance(secondColor));
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text colour of the %s theme has a contrast of 4.5:1 on its backgrounds', (_theme, colors) => {
  const lowContrastPairs = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
    backgrounds
      .filter(background => getHexContrast(colors[text], colors[background]) < 4.5)
      .map(background => `${text} on ${background}`),
  );

  expect(lowContrastPairs).toEqual([]);
});
