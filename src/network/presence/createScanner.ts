import * as v from 'valibot';
import { txtRecordSchema, type TxtRecord } from '../../protocol/playerInfo';
import type { DiscoveredService, ScanEngine } from '../../services/Discovery';
import type { Services } from '../../services/Services';
import { createObservable, type Observable } from '../../services/createObservable';

/** How long one mDNS engine browses before the scan counts as finished or empty. */
export const SCAN_STEP_MS = 4000;

export interface Scanner {
  /** True during the first seconds of a scan. Browsing continues afterwards, until `stopScan`. */
  isScanning: Observable<boolean>;
  isAccessDenied: Observable<boolean>;
  /** Starts a scan in place of the current one. */
  startScan(): void;
  stopScan(): void;
  /** Records proof of local network access, which overrides the system's unreliable `denied`. */
  recordAccess(): void;
}

interface PlayerServiceListener {
  onResolved(service: DiscoveredService, record: TxtRecord): void;
  onRemoved(instanceName: string): void;
}

export function createScanner(
  { discovery, clock }: Pick<Services, 'discovery' | 'clock'>,
  listener: PlayerServiceListener,
): Scanner {
  const isScanning = createObservable(false);
  const isAccessDenied = createObservable(false);
  let currentScan = { hasFoundPlayer: false, hasAccess: false };
  let stopEngine: (() => void) | undefined;
  let cancelTimer: (() => void) | undefined;

  function recordAccess(): void {
    currentScan.hasAccess = true;
    isAccessDenied.setValue(false);
  }

  function handleResolved(service: DiscoveredService): void {
    // The iOS access check advertises a service without an id under the same type.
    const record = v.safeParse(txtRecordSchema, service.txt);
    if (!record.success) return;
    currentScan.hasFoundPlayer = true;
    recordAccess();
    listener.onResolved(service, record.output);
  }

  function startEngine(engine: ScanEngine): void {
    stopEngine?.();
    stopEngine = discovery.startScan(engine, {
      onResolved: handleResolved,
      onRemoved: listener.onRemoved,
      // Any other error leaves the scan empty, which starts the next engine.
      onError: error => error === 'permissionDenied' && isAccessDenied.setValue(true),
    });
  }

  /** Runs each engine for one step, until one finds a player. The last keeps browsing. */
  function runEngines([engine, ...nextEngines]: ScanEngine[]): void {
    if (engine && !currentScan.hasFoundPlayer) startEngine(engine);
    const isFinished = currentScan.hasFoundPlayer || nextEngines.length === 0;
    isScanning.setValue(!isFinished);
    if (!isFinished) cancelTimer = clock.startTimer(() => runEngines(nextEngines), SCAN_STEP_MS);
  }

  async function checkAccess(): Promise<void> {
    const scan = currentScan;
    const access = await discovery.checkLocalNetworkAccess();
    if (scan !== currentScan || scan.hasAccess || access === 'unknown') return;
    isAccessDenied.setValue(access === 'denied');
  }

  return {
    isScanning,
    isAccessDenied,
    recordAccess,
    startScan() {
      cancelTimer?.();
      currentScan = { hasFoundPlayer: false, hasAccess: false };
      runEngines(['system', 'embedded', 'system']);
      void checkAccess();
    },
    stopScan() {
      cancelTimer?.();
      stopEngine?.();
      stopEngine = undefined;
      isScanning.setValue(false);
    },
  };
}
