import type { RequestHandler } from 'express';
import * as v from 'valibot';
import { sendHttpRequest } from '../../node/createNodePlayerTransport';

const PLAYER_URL_PATTERN = /^http:\/\/127\.0\.0\.1:(\d+)\/(info|menu|name|identify|images\/[0-9a-f]{64})$/;

const relayQuerySchema = v.object({
  method: v.picklist(['GET', 'PUT', 'POST']),
  url: v.string(),
  maxResponseBytes: v.pipe(v.string(), v.digits(), v.transform(Number)),
});

/** Relays a request to a protocol endpoint on loopback, at a port that `isPortVisible` accepts. */
export function createRelayHandler(isPortVisible: (port: number) => boolean): RequestHandler {
  return async (request, response) => {
    const query = v.safeParse(relayQuerySchema, request.query);
    if (!query.success) return response.status(400).type('text').send(v.summarize(query.issues));
    const port = PLAYER_URL_PATTERN.exec(query.output.url)?.[1];
    if (port === undefined || !isPortVisible(Number(port))) {
      return response
        .status(403)
        .type('text')
        .send(`url must be a stand-in TV's, received ${query.output.url}`);
    }

    const connection = new AbortController();
    response.on('close', () => connection.abort());
    const contentType = request.get('Content-Type');
    const body = contentType === undefined ? undefined : { contentType, bytes: request.body };
    try {
      return response.json(await sendHttpRequest({ ...query.output, body, signal: connection.signal }));
    } catch (error) {
      return response.status(502).type('text').send(String(error));
    }
  };
}
