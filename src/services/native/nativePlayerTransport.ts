import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { DeviceEventEmitter } from 'react-native';
import ReactNativeBlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import type { PlayerRequest, PlayerResponse, PlayerTransport, RequestBody } from '../PlayerTransport';

/** Android removes its 60 s connect and read timeouts. iOS keeps an idle timeout of 60 s. */
const NO_TIMEOUT = 0;
const PROGRESS_OPTIONS = { interval: 50 };

/** The library never removes a request's listener for this event, and the listener holds the request's body. */
const LEAKED_EVENT_NAME = 'ReactNativeBlobUtilProgress';

const COMMON_HEADERS = {
  'Cache-Control': 'no-cache, no-store',
  // An option of the library. Without it, Android reports the status in an event and not with the body.
  'RNFB-Response': 'base64',
};

/** Without a content type, the library decodes a string body as base64. */
const CONTENT_TYPES: Record<RequestBody['kind'], string> = {
  json: 'application/json',
  jpegFile: 'image/jpeg',
};

function startTask({
  method,
  url,
  body,
  shouldBindToWifi,
}: PlayerRequest): StatefulPromise<FetchBlobResponse> {
  const client = ReactNativeBlobUtil.config({
    followRedirect: false,
    timeout: NO_TIMEOUT,
    wifiOnly: shouldBindToWifi,
  });
  if (!body) return client.fetch(method, url, COMMON_HEADERS);
  const headers = { ...COMMON_HEADERS, 'Content-Type': CONTENT_TYPES[body.kind] };
  const content = body.kind === 'json' ? body.text : ReactNativeBlobUtil.wrap(body.path);
  return client.fetch(method, url, headers, content);
}

function readResponse(response: FetchBlobResponse, maxResponseBytes: number): PlayerResponse {
  const bytes = response.type === 'base64' ? fromBase64(response.data) : utf8fromStringLoose(response.data);
  if (bytes.length > maxResponseBytes) return { kind: 'tooLarge' };
  return { kind: 'complete', status: response.info().status, bodyText: utf8toStringLoose(bytes) };
}

async function runRequest(request: PlayerRequest): Promise<PlayerResponse> {
  const { signal, maxResponseBytes, onUploadProgress } = request;
  if (signal.aborted) throw new Error(`The request to ${request.url} was aborted before it started`);

  const task = startTask(request);
  const cancelTask = (): void => void task.cancel();
  let isTooLarge = false;
  // `totalByteCount` is -1 for a chunked response, whose `receivedByteCount` iOS reports only at the end.
  task.progress(PROGRESS_OPTIONS, (receivedByteCount, totalByteCount) => {
    if (isTooLarge || Math.max(receivedByteCount, totalByteCount) <= maxResponseBytes) return;
    isTooLarge = true;
    cancelTask();
  });
  if (onUploadProgress)
    task.uploadProgress(PROGRESS_OPTIONS, sentByteCount => onUploadProgress(sentByteCount));

  signal.addEventListener('abort', cancelTask);
  try {
    return readResponse(await task, maxResponseBytes);
  } catch (error) {
    if (isTooLarge) return { kind: 'tooLarge' };
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

let pendingRequestCount = 0;

export const nativePlayerTransport: PlayerTransport = {
  async sendRequest(request) {
    pendingRequestCount += 1;
    try {
      return await runRequest(request);
    } finally {
      pendingRequestCount -= 1;
      if (pendingRequestCount === 0) DeviceEventEmitter.removeAllListeners(LEAKED_EVENT_NAME);
    }
  },
};
