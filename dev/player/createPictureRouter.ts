import path from 'node:path';
import express, { type Router } from 'express';
import { buildPicture, type PictureFiles } from './buildPicture';
import { formatPlayerAddress } from './formatPlayerAddress';
import { PICTURE_PATH } from './picture/PictureState';
import type { PlayerDevice } from './PlayerDevice';
import { streamPictureEvents } from './streamPictureEvents';

/** Built at the first request, once for all the players of a process. */
let pictureFiles: Promise<PictureFiles> | undefined;

/** Serves the TV picture at `/`, with the events and photos that it needs. `host` is the bound address. */
export function createPictureRouter(device: PlayerDevice, host: string): Router {
  const router = express.Router();

  router.get(`${PICTURE_PATH}/events`, (request, response) => {
    streamPictureEvents(device, formatPlayerAddress(host, Number(request.socket.localPort)), response);
  });

  router.get(`${PICTURE_PATH}/images/:sha256`, ({ params: { sha256 } }, response, next) => {
    if (!device.images.hasImage(sha256)) return next();
    // The path of the data directory can hold a name that starts with a dot.
    response.sendFile(device.images.getPath(sha256), { dotfiles: 'allow', immutable: true, maxAge: '1y' });
  });

  router.get(['/', '/assets/:fileName'], async (request, response, next) => {
    const filePath = request.path === '/' ? '/index.html' : request.path;
    pictureFiles ??= buildPicture();
    const contents = (await pictureFiles).get(filePath);
    if (!contents) return next();
    response.type(path.extname(filePath)).send(contents);
  });

  return router;
}
