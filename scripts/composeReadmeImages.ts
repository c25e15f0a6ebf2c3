import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { renderStarterBoards } from './renderStarterBoards';

// Writes docs/images. It reads the pictures of `npm run screenshots -- --project light`.
const SCREENSHOT_DIRECTORY = path.join(__dirname, '../output/screenshots/light');
const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/images');
const SCREENSHOT_NAMES = [
  'menus-library',
  'newMenu-starter',
  'editor-list',
  'publish-choose',
  'screens-list',
];

const BACKGROUND_COLOR = '#E4DCCE';
const BEZEL_COLOR = '#0C0A09';
const SHADOW_COLOR = '#2A1A0A';
const MARGIN = 64;
const GAP = 40;
const BOARD_RENDER_SCALE = 0.5;
const JPEG_OPTIONS = { quality: 84, mozjpeg: true, chromaSubsampling: '4:4:4' };

interface GridLayout {
  columnCount: number;
  width: number;
  height: number;
  radius: number;
  bezelWidth: number;
}

const PHONE_LAYOUT: GridLayout = { columnCount: 5, width: 429, height: 928, radius: 52, bezelWidth: 7 };
const BOARD_LAYOUT: GridLayout = { columnCount: 3, width: 736, height: 414, radius: 10, bezelWidth: 6 };

function roundCorners(image: Uint8Array, { width, height, radius }: GridLayout): Promise<Buffer> {
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}"/></svg>`;
  return sharp(image)
    .resize(width, height)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

async function writeGrid(fileName: string, images: Uint8Array[], layout: GridLayout): Promise<void> {
  const { columnCount, width, height, radius, bezelWidth } = layout;
  const cells = await Promise.all(
    images.map(async (image, index) => ({
      input: await roundCorners(image, layout),
      left: MARGIN + (index % columnCount) * (width + GAP),
      top: MARGIN + Math.floor(index / columnCount) * (height + GAP),
    })),
  );
  const gridWidth = 2 * MARGIN + columnCount * (width + GAP) - GAP;
  const gridHeight = 2 * MARGIN + Math.ceil(images.length / columnCount) * (height + GAP) - GAP;
  const bezels = cells.map(
    ({ left, top }) => `<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="${radius}"/>`,
  );
  const background = `<svg width="${gridWidth}" height="${gridHeight}">
    <filter id="shadow"><feDropShadow dy="12" stdDeviation="12" flood-color="${SHADOW_COLOR}" flood-opacity="0.3"/></filter>
    <rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>
    <g stroke="${BEZEL_COLOR}" stroke-width="${2 * bezelWidth}" filter="url(#shadow)">${bezels.join('')}</g>
  </svg>`;

  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  await sharp(Buffer.from(background)).composite(cells).jpeg(JPEG_OPTIONS).toFile(outputPath);
  console.log(outputPath);
}

async function composeReadmeImages(): Promise<void> {
  const screenshots = await Promise.all(
    SCREENSHOT_NAMES.map(name => readFile(path.join(SCREENSHOT_DIRECTORY, `${name}.png`))),
  );
  const boards = (await renderStarterBoards(BOARD_RENDER_SCALE)).map(board => board.pngBytes);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeGrid('app.jpg', screenshots, PHONE_LAYOUT);
  await writeGrid('boards.jpg', boards, BOARD_LAYOUT);
}

void composeReadmeImages();
