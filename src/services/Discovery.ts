/** A resolved mDNS record. Every field is untrusted. */
export interface DiscoveredService {
  instanceName: string;
  ipv4Addresses: string[];
  port: number;
  txt: Record<string, unknown>;
}

export interface ScanListener {
  /** An unchanged service is reported once a scan, and a cached record can outlive its TV. */
  onResolved(service: DiscoveredService): void;
  onRemoved(instanceName: string): void;
  onError(error: 'permissionDenied' | 'failed'): void;
}

/** Android has two mDNS implementations. iOS uses the system's for both values. */
export type ScanEngine = 'system' | 'embedded';

/** `denied` is also the answer while the system prompt is open, so never store it. */
type LocalNetworkAccess = 'granted' | 'denied' | 'unknown';

export interface Discovery {
  /** Browses for players until the returned function is called. One scan runs at a time. */
  startScan(engine: ScanEngine, listener: ScanListener): () => void;
  checkLocalNetworkAccess(): Promise<LocalNetworkAccess>;
}
