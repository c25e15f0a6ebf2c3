import type { RequestHandler } from 'express';
import { LOOPBACK_HOST } from '../../hosts';

/** Refuses a foreign `Host`, which is how a DNS rebinding page would reach this server. */
export const requireLoopbackHost: RequestHandler = (request, response, next) => {
  if ([LOOPBACK_HOST, 'localhost'].includes(request.hostname)) return next();
  response.status(403).type('text').send(`Host must be ${LOOPBACK_HOST} or localhost`);
};

/** Browsers set `Sec-Fetch-Site` themselves, and no page can change it. */
export const requireSameOrigin: RequestHandler = (request, response, next) => {
  if (request.get('Sec-Fetch-Site') === 'same-origin') return next();
  response.status(403).type('text').send('Sec-Fetch-Site must be same-origin');
};
