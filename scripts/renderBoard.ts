import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { buildFileMenu } from '../dev/buildFileMenu';
import { createNodeBoardEngine } from '../dev/node/createNodeBoardEngine';
import { parseMenuFile } from '../dev/parseMenuFile';
import { BOARD_BOUNDS } from '../src/board/layout/boardGeometry';
import type { TextBox } from '../src/board/layout/SlideLayout';
import { createSlideScene } from '../src/board/scenes/createSlideScene';
import { loadMenuSlides } from '../src/board/scenes/loadMenuSlides';
import { menuSchema } from '../src/domain/menu';

const USAGE =
  'Usage: npm run board:render -- MENU.json --output-directory DIR [--style ID] [--text-scale N] [--orientation O] [--layout-only]';

const optionsSchema = v.object({
  'output-directory': v.string(),
  style: menuSchema.entries.styleId,
  'text-scale': v.pipe(v.string(), v.transform(Number), menuSchema.entries.textScale),
  orientation: menuSchema.entries.orientation,
  'layout-only': v.boolean(),
});

function parseCommandLine(): v.InferOutput<typeof optionsSchema> & { menuPath: string } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string' },
      style: { type: 'string', default: 'woodgrain' },
      'text-scale': { type: 'string', default: '1' },
      orientation: { type: 'string', default: 'landscape' },
      'layout-only': { type: 'boolean', default: false },
    },
  });
  const [menuPath] = positionals;
  if (menuPath === undefined || positionals.length > 1) throw new Error(USAGE);
  const result = v.safeParse(optionsSchema, values);
  if (!result.success) throw new Error(`${v.summarize(result.issues)}\n${USAGE}`);
  return { ...result.output, menuPath };
}

function describeTextBox({ role, text, fontSize, x, y, width, height }: TextBox): Partial<TextBox> {
  return { role, text, fontSize, x, y, width, height };
}

async function renderBoard(): Promise<void> {
  const options = parseCommandLine();
  const { orientation, 'output-directory': outputDirectory } = options;
  const file = parseMenuFile(await readFile(options.menuPath, 'utf8'));
  const menu = buildFileMenu(file, { styleId: options.style, textScale: options['text-scale'], orientation });
  const engine = await createNodeBoardEngine();
  await mkdir(outputDirectory, { recursive: true });

  const slides = [];
  for (const slide of await loadMenuSlides(engine, menu, file.locale)) {
    const scene = createSlideScene(menu, file.locale, slide);
    const { texts } = await engine.loadScene(scene);
    slides.push({ pageIndex: menu.pages[slide.pageIndex]?.order, textBoxes: texts.map(describeTextBox) });
    if (options['layout-only']) continue;
    const fileName = `slide-${String(slides.length).padStart(2, '0')}.png`;
    await writeFile(path.join(outputDirectory, fileName), await engine.encodeScene(scene, 'png'));
  }

  const { width, height } = BOARD_BOUNDS[orientation];
  await writeFile(
    path.join(outputDirectory, 'layout.json'),
    `${JSON.stringify({ width, height, slides }, null, 2)}\n`,
  );
  console.log(`Slides written to ${outputDirectory}: ${slides.length}`);
}

renderBoard().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
