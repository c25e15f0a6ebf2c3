import { useEffect, useRef, useState } from 'react';
import { useBoardRuntime } from '../../board/components/BoardContext';
import type { MenuDocument } from '../../domain/menuDocument';
import { useServices } from '../../services/ServicesContext';
import { usePriceFormat } from '../usePriceFormat';
import { writeExportFiles, type ExportFormat } from './writeExportFiles';

export type ExportState =
  | { status: 'idle' | 'preparing' | 'sharing' | 'writeFailed' | 'shareFailed' }
  | { status: 'drawing'; completedCount: number; totalCount: number };

interface MenuExport {
  state: ExportState;
  /** Does nothing while another export runs. */
  startExport(format: ExportFormat): Promise<void>;
  stopExport(): void;
}

/** Writes the menu's files and opens the share sheet. Unmounting stops the export. */
export function useMenuExport(menu: MenuDocument, onShared: () => void): MenuExport {
  const { fileSystem, shareSheet } = useServices();
  const board = useBoardRuntime();
  const priceFormat = usePriceFormat();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(format: ExportFormat, signal: AbortSignal): Promise<ExportState> {
    const onProgress = (completedCount: number, totalCount: number): void =>
      setState({ status: 'drawing', completedCount, totalCount });
    const job = { menu, priceFormat, fileSystem, board, signal, onProgress };
    const files = await writeExportFiles(format, job).catch((error: unknown) =>
      console.warn(`Could not export format "${format}"`, error),
    );
    if (signal.aborted) return { status: 'idle' };
    if (!files) return { status: 'writeFailed' };

    setState({ status: 'sharing' });
    const result = await shareSheet.shareFiles(files.paths, files.mimeType).catch(() => 'failed');
    if (result === 'shared') onShared();
    return { status: result === 'failed' ? 'shareFailed' : 'idle' };
  }

  async function startExport(format: ExportFormat): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setState({ status: 'preparing' });
    setState(await runExport(format, controllerRef.current.signal));
    controllerRef.current = null;
  }

  return { state, startExport, stopExport: () => controllerRef.current?.abort() };
}
