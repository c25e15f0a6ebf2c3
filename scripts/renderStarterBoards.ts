import { buildFileMenu } from '../dev/buildFileMenu';
import { createNodeBoardEngine } from '../dev/node/createNodeBoardEngine';
import { createSlideScene } from '../src/board/scenes/createSlideScene';
import type { PriceFormat } from '../src/domain/priceFormat';
import { createStarterDraft, type StarterId } from '../src/domain/starters/createStarterDraft';

const POUNDS = { locale: 'en-GB', currency: 'GBP' };
const DOLLARS = { locale: 'en-US', currency: 'USD' };
const EUROS = { locale: 'en-IE', currency: 'EUR' };

const BOARDS: { starterId: StarterId; pageIndex: number; priceFormat: PriceFormat }[] = [
  { starterId: 'pub', pageIndex: 1, priceFormat: POUNDS },
  { starterId: 'restaurant', pageIndex: 1, priceFormat: EUROS },
  { starterId: 'cafe', pageIndex: 0, priceFormat: POUNDS },
  { starterId: 'foodTruck', pageIndex: 0, priceFormat: DOLLARS },
  { starterId: 'bakery', pageIndex: 1, priceFormat: EUROS },
  { starterId: 'bar', pageIndex: 0, priceFormat: DOLLARS },
];

interface StarterBoard {
  styleId: string;
  pngBytes: Uint8Array;
}

/** Renders one page of a starter menu in each style, at `scale` times 1920 x 1080. */
export async function renderStarterBoards(scale: number): Promise<StarterBoard[]> {
  const engine = await createNodeBoardEngine();
  const boards: StarterBoard[] = [];
  for (const { starterId, pageIndex, priceFormat } of BOARDS) {
    const { name, styleId, pages } = createStarterDraft(starterId, priceFormat.currency);
    const menu = buildFileMenu({ name, pages: pages.slice(pageIndex), ...priceFormat }, { styleId });
    const pngBytes = await engine.encodeScene(createSlideScene(menu, priceFormat.locale), 'png', scale);
    boards.push({ styleId, pngBytes });
  }
  return boards;
}
