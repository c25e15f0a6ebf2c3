import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

// Skia draws SVG only on phones, so the app ships each ornament as a PNG of its view box.
const SOURCE_DIRECTORY = path.join(__dirname, 'ornaments');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/board/ornaments');

/** Twice the 72 dots per inch of SVG units, which covers the largest title scale. */
const DENSITY = 144;

async function bakeOrnaments(): Promise<void> {
  for (const fileName of await readdir(SOURCE_DIRECTORY)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${path.parse(fileName).name}.png`);
    await sharp(path.join(SOURCE_DIRECTORY, fileName), { density: DENSITY }).png().toFile(outputPath);
    console.log(outputPath);
  }
}

void bakeOrnaments();
