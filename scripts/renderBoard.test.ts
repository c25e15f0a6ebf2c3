import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MENU = {
  name: 'Dinner',
  locale: 'de-DE',
  currency: 'EUR',
  pages: [
    { title: '', items: [] },
    { title: 'Mains', items: [{ name: 'Steak', priceCents: 2450 }] },
  ],
};

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'board-render-'));
  writeFileSync(path.join(directory, 'menu.json'), JSON.stringify(MENU));
});

afterEach(() => rmSync(directory, { recursive: true }));

function runCommand(...options) {
  const script = path.join(__dirname, 'renderBoard.ts');
  const paths = [path.join(directory, 'menu.json'), '--output-directory', path.join(directory, 'output')];
  return spawnSync(process.execPath, ['--import', 'tsx', script, ...paths, ...options], { encoding: 'utf8' });
}

test('a picture is written for each slide', () => {
  runCommand();

  expect(readdirSync(path.join(directory, 'output'))).toEqual(['layout.json', 'slide-01.png']);
});

test("layout.json holds the owner's text, with the page's index in the file", () => {
  runCommand('--style', 'slate', '--orientation', 'portrait', '--layout-only');

  expect(JSON.parse(readFileSync(path.join(directory, 'output/layout.json'), 'utf8'))).toMatchObject({
    width: 1080,
    height: 1920,
    slides: [
      {
        pageIndex: 1,
        textBoxes: [
          { role: 'title', text: 'Mains' },
          { role: 'name', text: 'Steak' },
          { role: 'price', text: '24,50\u00A0€' },
        ],
      },
    ],
  });
});

test('a text scale out of range is refused, naming the option', () => {
  expect(runCommand('--text-scale', '3')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('at text-scale'),
  });
});
