import type { BoardRuntime } from '../../board/components/BoardContext';
import { createSlideScene } from '../../board/scenes/createSlideScene';
import { loadMenuSlides } from '../../board/scenes/loadMenuSlides';
import { formatMenuCsv } from '../../domain/export/formatMenuCsv';
import { isPageEmpty, type MenuDocument } from '../../domain/menuDocument';
import type { PriceFormat } from '../../domain/priceFormat';
import { buildPayloadPage } from '../../protocol/buildMenuPayload';
import type { FileSystem } from '../../services/FileSystem';
import { createFileStem } from './createFileStem';

const MIN_SLIDE_NUMBER_DIGITS = 2;

export type ExportFormat = 'pictures' | 'csv';

interface ExportJob {
  menu: MenuDocument;
  priceFormat: PriceFormat;
  fileSystem: FileSystem;
  board: Pick<BoardRuntime, 'engine' | 'idleQueue'>;
  /** After an abort the result is incomplete and must be discarded. */
  signal: AbortSignal;
  onProgress(completedCount: number, totalCount: number): void;
}

interface ExportFiles {
  paths: string[];
  mimeType: string;
}

async function writePictures(job: ExportJob, pathStem: string): Promise<ExportFiles> {
  const { priceFormat, fileSystem, board, signal, onProgress } = job;
  const pages = job.menu.pages
    .filter(page => !isPageEmpty(page))
    .map(page => buildPayloadPage(page, priceFormat));
  const menu = { ...job.menu, pages };
  const slides = await loadMenuSlides(board.engine, menu, priceFormat.locale);
  const digitCount = Math.max(MIN_SLIDE_NUMBER_DIGITS, String(slides.length).length);
  const paths: string[] = [];

  for (const [index, { pageId, indexInPage }] of slides.entries()) {
    onProgress(index, slides.length);
    // A still picture does not rotate, so it is drawn without the page marks.
    const scene = createSlideScene(menu, priceFormat.locale, { pageId, indexInPage });
    const bytes = await board.idleQueue.runTask(() => board.engine.encodeScene(scene, 'jpeg'), signal);
    if (!bytes || signal.aborted) break;
    const path = `${pathStem}-${String(index + 1).padStart(digitCount, '0')}.jpg`;
    await fileSystem.writeBytes(path, bytes);
    paths.push(path);
  }
  return { paths, mimeType: 'image/jpeg' };
}

async function writeCsv(
  { menu, priceFormat, fileSystem }: ExportJob,
  pathStem: string,
): Promise<ExportFiles> {
  const path = `${pathStem}.csv`;
  await fileSystem.writeText(path, formatMenuCsv(menu.pages, priceFormat));
  return { paths: [path], mimeType: 'text/csv' };
}

/** Writes the files into the cache. They stay until the next export, since the receiving app reads them later. */
export async function writeExportFiles(format: ExportFormat, job: ExportJob): Promise<ExportFiles> {
  const { fileSystem, menu } = job;
  const directory = `${fileSystem.cacheDirectory}/export`;
  await fileSystem.deletePath(directory);
  await fileSystem.createDirectory(directory);
  const pathStem = `${directory}/${createFileStem(menu.name)}`;
  return format === 'csv' ? writeCsv(job, pathStem) : writePictures(job, pathStem);
}
