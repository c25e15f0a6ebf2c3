import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadNodeSkia } from '../dev/node/createNodeBoardEngine';
import { runInScope } from '../src/board/drawing/DisposalScope';
import { IMAGE_FORMATS, type SkiaApi } from '../src/board/drawing/skiaEnums';
import { rasterizeDrawing } from '../src/board/engine/rasterizeDrawing';
import { BOARD_BOUNDS } from '../src/board/layout/boardGeometry';
import type { Size } from '../src/board/layout/geometry';
import { ORIENTATIONS, STYLE_IDS } from '../src/domain/menu';

// A shader takes about a minute in software, so the app ships its output.
// Usage: tsx scripts/bakeTextures.ts [SHADER...]
const SOURCE_DIRECTORY = path.join(__dirname, 'textures');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/board/textures');
const JPEG_QUALITY = 86;

interface Texture {
  shaderName: string;
  fileName: string;
  size: Size;
  uniforms: number[];
}

const TEXTURES: Texture[] = [
  ...STYLE_IDS.flatMap(styleId =>
    ORIENTATIONS.map(orientation => {
      const size = BOARD_BOUNDS[orientation];
      return {
        shaderName: styleId,
        fileName: `${styleId}-${orientation}.jpg`,
        size,
        uniforms: [size.width, size.height],
      };
    }),
  ),
  { shaderName: 'chalk-dust', fileName: 'chalk-dust.png', size: { width: 640, height: 640 }, uniforms: [] },
];

function readShader(name: string): Promise<string> {
  return readFile(path.join(SOURCE_DIRECTORY, `${name}.sksl`), 'utf8');
}

async function renderTexture(
  skia: SkiaApi,
  { shaderName, fileName, size, uniforms }: Texture,
): Promise<Uint8Array> {
  const effect = skia.RuntimeEffect.Make((await readShader('noise')) + (await readShader(shaderName)));
  if (!effect) throw new SyntaxError(`Shader "${shaderName}" did not compile`);
  return runInScope(scope => {
    const paint = scope.add(skia.Paint());
    paint.setShader(scope.add(scope.add(effect).makeShader(uniforms)));
    const image = scope.add(rasterizeDrawing(skia, size, 1, canvas => canvas.drawPaint(paint)));
    return image.encodeToBytes(
      fileName.endsWith('.png') ? IMAGE_FORMATS.png : IMAGE_FORMATS.jpeg,
      JPEG_QUALITY,
    );
  });
}

/** Bakes the textures of `shaderNames`, or all of them if it is empty. */
async function bakeTextures(shaderNames: string[]): Promise<void> {
  const knownNames = [...new Set(TEXTURES.map(texture => texture.shaderName))];
  const unknownName = shaderNames.find(name => !knownNames.includes(name));
  if (unknownName)
    throw new RangeError(`SHADER must be one of ${knownNames.join(', ')}, received "${unknownName}"`);

  const skia = await loadNodeSkia();
  for (const texture of TEXTURES) {
    if (shaderNames.length > 0 && !shaderNames.includes(texture.shaderName)) continue;
    const outputPath = path.join(OUTPUT_DIRECTORY, texture.fileName);
    await writeFile(outputPath, await renderTexture(skia, texture));
    console.log(outputPath);
  }
}

bakeTextures(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
