import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { renderStarterBoards } from './renderStarterBoards';

// Draws the boards of the empty library. Run it again after changing a style or a starter.
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/collage');
const RENDER_SCALE = 0.4;
const JPEG_QUALITY = 82;

async function bakeCollage(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { styleId, pngBytes } of await renderStarterBoards(RENDER_SCALE)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${styleId}.jpg`);
    await sharp(pngBytes).jpeg({ quality: JPEG_QUALITY, mozjpeg: true }).toFile(outputPath);
    console.log(outputPath);
  }
}

void bakeCollage();
