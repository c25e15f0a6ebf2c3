import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { buildFileMenu } from '../dev/buildFileMenu';
import { createNodeBoardEngine } from '../dev/node/createNodeBoardEngine';
import { createSlideScene } from '../src/board/scenes/createSlideScene';
import type { PriceFormat } from '../src/domain/priceFormat';
import { createStarterDraft, type StarterId } from '../src/domain/starters/createStarterDraft';

// Draws the boards of the empty library. Run it again after changing a style or a starter.
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/collage');
const RENDER_SCALE = 0.4;
const JPEG_QUALITY = 82;

const POUNDS = { locale: 'en-GB', currency: 'GBP' };
const DOLLARS = { locale: 'en-US', currency: 'USD' };
const EUROS = { locale: 'en-IE', currency: 'EUR' };

const BOARDS: { starterId: StarterId; pageIndex: number; priceFormat: PriceFormat }[] = [
  { starterId: 'bakery', pageIndex: 1, priceFormat: EUROS },
  { starterId: 'bar', pageIndex: 0, priceFormat: DOLLARS },
  { starterId: 'foodTruck', pageIndex: 0, priceFormat: DOLLARS },
  { starterId: 'restaurant', pageIndex: 1, priceFormat: EUROS },
  { starterId: 'pub', pageIndex: 1, priceFormat: POUNDS },
  { starterId: 'cafe', pageIndex: 0, priceFormat: POUNDS },
];

async function bakeCollage(): Promise<void> {
  const engine = await createNodeBoardEngine();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { starterId, pageIndex, priceFormat } of BOARDS) {
    const { name, styleId, pages } = createStarterDraft(starterId, priceFormat.currency);
    const menu = buildFileMenu({ name, pages: pages.slice(pageIndex), ...priceFormat }, { styleId });
    const picture = await engine.encodeScene(createSlideScene(menu, priceFormat.locale), 'png', RENDER_SCALE);
    const outputPath = path.join(OUTPUT_DIRECTORY, `${styleId}.jpg`);
    await sharp(picture).jpeg({ quality: JPEG_QUALITY, mozjpeg: true }).toFile(outputPath);
    console.log(outputPath);
  }
}

void bakeCollage();
