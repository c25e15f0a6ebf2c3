import sharp from 'sharp';

/** Spreads consecutive points evenly over a disc. */
const GOLDEN_ANGLE = 2.39996;
const GARNISH_COUNT = 46;
const GARNISH_COLORS = ['#4f7d2b', '#f4e3b5', '#2f5d1f', '#a3231a'];

function drawGarnish(index: number, seed: number): string {
  const angle = (index + seed) * GOLDEN_ANGLE;
  const distance = 29 * Math.sqrt(index);
  const color = GARNISH_COLORS[index % GARNISH_COLORS.length];
  return `<ellipse rx="${14 + (index % 5) * 4}" ry="11" fill="${color}"
    transform="translate(${distance * Math.cos(angle)} ${distance * Math.sin(angle)}) rotate(${index * 47})"/>`;
}

/** Draws a bowl on a table as a 1600 x 1200 JPEG. Each `seed` gives different bytes. */
export function createSamplePhoto(seed = 0): Promise<Buffer> {
  const garnish = Array.from({ length: GARNISH_COUNT }, (_, index) => drawGarnish(index, seed));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="-600 -450 1200 900">
    <radialGradient id="table"><stop stop-color="#8a5a35"/><stop offset="1" stop-color="#3a2214"/></radialGradient>
    <radialGradient id="soup"><stop stop-color="#f0a23c"/><stop offset="1" stop-color="#c8551b"/></radialGradient>
    <rect x="-800" y="-800" width="1600" height="1600" fill="url(#table)"/>
    <path d="M-600-270h1200M-600-90h1200M-600 90h1200M-600 270h1200" stroke="#24140b" stroke-width="4"/>
    <circle cx="14" cy="20" r="338" opacity="0.35"/>
    <circle r="330" fill="#f6f0e4"/><circle r="272" fill="#ddd3c0"/><circle r="256" fill="url(#soup)"/>
    ${garnish.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
