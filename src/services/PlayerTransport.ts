export type RequestBody = { kind: 'json'; text: string } | { kind: 'jpegFile'; path: string };

export interface PlayerRequest {
  method: 'GET' | 'PUT' | 'POST';
  url: string;
  body?: RequestBody;
  /** Routes the request over Wi-Fi even when cellular is the default network. */
  shouldBindToWifi: boolean;
  /** A longer response is abandoned and reported as `tooLarge`. */
  maxResponseBytes: number;
  /** Aborting closes the connection. The caller must not rely on the promise settling afterwards. */
  signal: AbortSignal;
  /** May be throttled, and may never report the last byte. */
  onUploadProgress?: (sentByteCount: number) => void;
}

export type PlayerResponse = { kind: 'complete'; status: number; bodyText: string } | { kind: 'tooLarge' };

/** One HTTP exchange, with no timeout, cache or redirect. Any status resolves; a transport error rejects. */
export interface PlayerTransport {
  sendRequest(request: PlayerRequest): Promise<PlayerResponse>;
}
