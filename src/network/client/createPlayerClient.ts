import * as v from 'valibot';
import type { BasicPayload } from '../../protocol/basicPayload';
import type { MenuPayload } from '../../protocol/menuPayload';
import {
  incompatiblePlayerInfoSchema,
  playerInfoSchema,
  type IncompatiblePlayerInfo,
  type PlayerInfo,
} from '../../protocol/playerInfo';
import type { Services } from '../../services/Services';
import type { Connectivity } from '../presence/createConnectivity';
import type { PlayerAddress } from './playerAddress';
import {
  sendPlayerRequest,
  type PlayerRoute,
  type RequestFailure,
  type RequestOptions,
  type RequestResult,
} from './sendPlayerRequest';

export const REQUEST_TIMEOUT_MS = 10_000;
export const IMAGE_TIMEOUT_MS = 60_000;

/** Enough for an `/info` reply that lists 15,000 images. */
const MAX_RESPONSE_BYTES = 1024 * 1024;

const infoReplySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([playerInfoSchema, incompatiblePlayerInfoSchema]),
);
const menuReplySchema = v.pipe(v.string(), v.parseJson(), v.object({ applied: v.number() }));

export type InfoReply =
  | { kind: 'compatible'; info: PlayerInfo; route: PlayerRoute }
  | { kind: 'incompatible'; info: IncompatiblePlayerInfo; route: PlayerRoute };

export type InfoResult = InfoReply | { kind: 'failed'; reason: RequestFailure };

/** `rejected` is an HTTP error status. */
export type WriteResult = 'done' | 'rejected' | RequestFailure;

type CallOptions = Partial<Pick<RequestOptions, 'signal' | 'timeoutMs' | 'onUploadProgress'>>;

/** Every write takes the `route` of an `/info` reply, whose `id` the caller has checked. No method rejects. */
export interface PlayerClient {
  getInfo(address: PlayerAddress, options?: CallOptions): Promise<InfoResult>;
  putImage(
    route: PlayerRoute,
    imageId: string,
    filePath: string,
    options?: CallOptions,
  ): Promise<WriteResult>;
  putMenu(
    route: PlayerRoute,
    payload: MenuPayload | BasicPayload,
    options?: CallOptions,
  ): Promise<WriteResult>;
  putName(route: PlayerRoute, name: string): Promise<WriteResult>;
  postIdentify(route: PlayerRoute): Promise<WriteResult>;
}

function parseInfoResult(result: RequestResult, route: PlayerRoute): InfoResult {
  if (result.kind === 'failed') return result;
  const parsed = v.safeParse(infoReplySchema, result.bodyText);
  if (result.status !== 200 || !parsed.success) return { kind: 'failed', reason: 'invalidReply' };
  const info = parsed.output;
  return 'images' in info ? { kind: 'compatible', info, route } : { kind: 'incompatible', info, route };
}

function parseWriteResult(result: RequestResult, successStatuses: number[]): WriteResult {
  if (result.kind === 'failed') return result.reason;
  if (successStatuses.includes(result.status)) return 'done';
  return result.status >= 400 ? 'rejected' : 'invalidReply';
}

export function createPlayerClient(
  services: Pick<Services, 'playerTransport' | 'clock'>,
  connectivity: Pick<Connectivity, 'getWifiAddress' | 'createAnswerRecorder'>,
): PlayerClient {
  const sendRequest = (
    route: PlayerRoute,
    options: Pick<RequestOptions, 'method' | 'path' | 'body'> & CallOptions,
  ): Promise<RequestResult> =>
    sendPlayerRequest(services, route, {
      timeoutMs: REQUEST_TIMEOUT_MS,
      maxResponseBytes: MAX_RESPONSE_BYTES,
      ...options,
    });

  async function requestInfo(route: PlayerRoute, options: CallOptions): Promise<InfoResult> {
    const recordAnswer = connectivity.createAnswerRecorder();
    const result = parseInfoResult(
      await sendRequest(route, { ...options, method: 'GET', path: '/info' }),
      route,
    );
    if (result.kind !== 'failed') recordAnswer();
    return result;
  }

  return {
    async getInfo(address, { timeoutMs = REQUEST_TIMEOUT_MS, signal } = {}) {
      const deadline = services.clock.getTime() + timeoutMs;
      const shouldBindToWifi = connectivity.getWifiAddress() !== null;
      const result = await requestInfo({ address, shouldBindToWifi }, { timeoutMs, signal });
      if (!shouldBindToWifi || result.kind !== 'failed' || result.reason !== 'connectionFailed')
        return result;

      // Binding can fail under a VPN. The unbound attempt shares the deadline.
      const remainingMs = Math.max(0, deadline - services.clock.getTime());
      return requestInfo({ address, shouldBindToWifi: false }, { timeoutMs: remainingMs, signal });
    },

    async putImage(route, imageId, filePath, options) {
      const body = { kind: 'jpegFile', path: filePath } as const;
      const request = {
        method: 'PUT',
        path: `/images/${imageId}`,
        body,
        timeoutMs: IMAGE_TIMEOUT_MS,
      } as const;
      return parseWriteResult(await sendRequest(route, { ...request, ...options }), [201, 409]);
    },

    async putMenu(route, payload, options) {
      const body = { kind: 'json', text: JSON.stringify(payload) } as const;
      const result = await sendRequest(route, { ...options, method: 'PUT', path: '/menu', body });
      if (result.kind === 'failed' || result.status !== 200) return parseWriteResult(result, []);
      const reply = v.safeParse(menuReplySchema, result.bodyText);
      return reply.success && reply.output.applied === payload.menu.version ? 'done' : 'invalidReply';
    },

    async putName(route, name) {
      const body = { kind: 'json', text: JSON.stringify({ name }) } as const;
      return parseWriteResult(await sendRequest(route, { method: 'PUT', path: '/name', body }), [200, 204]);
    },

    async postIdentify(route) {
      return parseWriteResult(await sendRequest(route, { method: 'POST', path: '/identify' }), [200, 204]);
    },
  };
}
