import express, { type RequestHandler, type Router } from 'express';
import * as v from 'valibot';
import { sha256Schema } from '../../src/domain/image';
import { screenNameSchema } from '../../src/domain/screen';
import { parseMenuBody } from './parseMenuBody';
import { parseRequestValue } from './parseRequestValue';
import type { PlayerDevice } from './PlayerDevice';
import { RequestError } from './RequestError';

export const MAX_BODY_BYTES = 5 * 1024 * 1024;

const nameBodySchema = v.object({ name: v.pipe(v.string(), v.trim(), screenNameSchema) });
const imageParametersSchema = v.object({ sha256: sha256Schema });

/** The protocol does not require a Content-Type, so the route alone selects the parser. */
const PARSER_OPTIONS = { limit: MAX_BODY_BYTES, type: () => true };

/** The body parsers enforce the same limit, but reply only after the whole body has arrived. */
const rejectOversizedContentLength: RequestHandler = (request, _response, next) => {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > MAX_BODY_BYTES) {
    throw new RequestError(
      413,
      `Content-Length must be at most ${MAX_BODY_BYTES}, received ${contentLength}`,
    );
  }
  next();
};

/** The five endpoints of protocol 1. */
export function createProtocolRouter(device: PlayerDevice): Router {
  const router = express.Router();
  router.use(rejectOversizedContentLength);

  router.get('/info', (_request, response) => {
    response.set('Cache-Control', 'no-store').json(device.getInfo());
  });

  router.put('/images/:sha256', express.raw(PARSER_OPTIONS), async (request, response) => {
    const { sha256 } = parseRequestValue(imageParametersSchema, request.params);
    await device.storeImage(sha256, request.body ?? Buffer.alloc(0));
    response.status(201).end();
  });

  router.put('/menu', express.json(PARSER_OPTIONS), (request, response) => {
    const payload = parseMenuBody(request.body, device.hasExtendedMenu);
    device.applyMenu(payload);
    response.json({ applied: payload.menu.version });
  });

  router.post('/identify', (_request, response) => {
    device.identify();
    response.status(204).end();
  });

  router.put('/name', express.json(PARSER_OPTIONS), (request, response) => {
    device.rename(parseRequestValue(nameBodySchema, request.body).name);
    response.status(204).end();
  });

  return router;
}
