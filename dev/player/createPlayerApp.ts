import express, { type ErrorRequestHandler, type Express } from 'express';
import { createPictureRouter } from './createPictureRouter';
import { createProtocolRouter } from './createProtocolRouter';
import type { PlayerDevice } from './PlayerDevice';
import { RequestError } from './RequestError';

/** `RequestError` and the errors of Express's own middleware carry a `status`. */
const sendError: ErrorRequestHandler = (error: Error & { status?: number }, _request, response, next) => {
  if (response.headersSent) return next(error);
  response.status(error.status ?? 500).json({ error: error.message });
};

export function createPlayerApp(device: PlayerDevice, host: string): Express {
  const app = express();
  app.use(createProtocolRouter(device));
  app.use(createPictureRouter(device, host));
  app.use(request => {
    throw new RequestError(404, `No endpoint matches ${request.method} ${request.path}`);
  });
  app.use(sendError);
  return app;
}
