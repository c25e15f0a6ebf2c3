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

/** WCAG relative luminance of "#RRGGBB". */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text colour of the %s theme has a contrast of 4.5:1 on its backgrounds', (_theme, colors) => {
  const lowContrastPairs = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
    backgrounds
      .filter(background => getContrastRatio(colors[text], colors[background]) < 4.5)
      .map(background => `${text} on ${background}`),
  );

  expect(lowContrastPairs).toEqual([]);
});
