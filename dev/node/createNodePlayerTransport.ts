import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import type { PlayerRequest, PlayerResponse, PlayerTransport } from '../../src/services/PlayerTransport';

interface HttpExchange extends Pick<
  PlayerRequest,
  'method' | 'url' | 'maxResponseBytes' | 'signal' | 'onUploadProgress'
> {
  body?: { contentType: string; bytes: Uint8Array };
}

async function readResponse(response: IncomingMessage, maxByteCount: number): Promise<PlayerResponse> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    // Leaving the loop destroys the stream, which closes the connection.
    if (byteCount > maxByteCount) return { kind: 'tooLarge' };
    chunks.push(chunk);
  }
  return { kind: 'complete', status: response.statusCode ?? 0, bodyText: Buffer.concat(chunks).toString() };
}

/** Performs one exchange with a body that is already in memory, on a connection of its own. */
export async function sendHttpRequest(exchange: HttpExchange): Promise<PlayerResponse> {
  const { method, url, body, signal, maxResponseBytes, onUploadProgress } = exchange;
  const headers = body ? { 'Content-Type': body.contentType, 'Content-Length': body.bytes.length } : {};
  const request = createHttpRequest(url, { method, headers, signal, agent: false });
  request.end(body?.bytes, () => onUploadProgress?.(body?.bytes.length ?? 0));

  const [response] = (await once(request, 'response')) as [IncomingMessage];
  request.on('error', error => response.destroy(error));
  return readResponse(response, maxResponseBytes);
}

/** Creates a `PlayerTransport` on `node:http` that reads uploads with `readBytes`. */
export function createNodePlayerTransport(
  readBytes: (path: string) => Promise<Uint8Array> = readFile,
): PlayerTransport {
  return {
    async sendRequest({ body, ...request }) {
      if (!body) return sendHttpRequest(request);
      const content =
        body.kind === 'json'
          ? { contentType: 'application/json', bytes: Buffer.from(body.text) }
          : { contentType: 'image/jpeg', bytes: await readBytes(body.path) };
      return sendHttpRequest({ ...request, body: content });
    },
  };
}
