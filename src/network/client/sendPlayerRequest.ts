import type { Services } from '../../services/Services';
import type { PlayerRequest } from '../../services/PlayerTransport';
import { isLocalAddress, type PlayerAddress } from './playerAddress';

export interface PlayerRoute {
  address: PlayerAddress;
  shouldBindToWifi: boolean;
}

export interface RequestOptions extends Pick<
  PlayerRequest,
  'method' | 'body' | 'maxResponseBytes' | 'onUploadProgress'
> {
  path: string;
  /** A deadline for the whole exchange, so that a peer that trickles bytes cannot extend it. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export type RequestFailure = 'timeout' | 'connectionFailed' | 'aborted' | 'invalidReply';

export type RequestResult =
  { kind: 'complete'; status: number; bodyText: string } | { kind: 'failed'; reason: RequestFailure };

/** Sends one request to a local address. Never rejects, and settles by `timeoutMs` whatever the transport does. */
export function sendPlayerRequest(
  { playerTransport, clock }: Pick<Services, 'playerTransport' | 'clock'>,
  { address, shouldBindToWifi }: PlayerRoute,
  { path, timeoutMs, signal, ...request }: RequestOptions,
): Promise<RequestResult> {
  if (signal?.aborted) return Promise.resolve({ kind: 'failed', reason: 'aborted' });
  if (!isLocalAddress(address)) return Promise.resolve({ kind: 'failed', reason: 'connectionFailed' });

  return new Promise(resolve => {
    const controller = new AbortController();
    const cancelTimer = clock.startTimer(() => abortRequest('timeout'), timeoutMs);
    const handleAbort = (): void => abortRequest('aborted');
    signal?.addEventListener('abort', handleAbort);

    function settleRequest(result: RequestResult): void {
      cancelTimer();
      signal?.removeEventListener('abort', handleAbort);
      resolve(result);
    }

    function abortRequest(reason: RequestFailure): void {
      settleRequest({ kind: 'failed', reason });
      controller.abort();
    }

    const url = `http://${address.host}:${address.port}${path}`;
    playerTransport.sendRequest({ ...request, url, shouldBindToWifi, signal: controller.signal }).then(
      response =>
        settleRequest(response.kind === 'complete' ? response : { kind: 'failed', reason: 'invalidReply' }),
      () => settleRequest({ kind: 'failed', reason: 'connectionFailed' }),
    );
  });
}
