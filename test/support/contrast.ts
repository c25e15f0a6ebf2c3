/** Returns the WCAG relative luminance of red, green and blue values from 0 to 255. */
export function getLuminance(color) {
  const [red, green, blue] = color.map(value => {
    const channel = Math.min(1, Math.max(0, value / 255));
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(luminance, otherLuminance) {
  return (Math.max(luminance, otherLuminance) + 0.05) / (Math.min(luminance, otherLuminance) + 0.05);
}
