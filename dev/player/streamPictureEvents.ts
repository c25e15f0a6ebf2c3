import type { Response } from 'express';
import type { PictureState } from './picture/PictureState';
import type { PlayerDevice } from './PlayerDevice';

const RECONNECT_DELAY_MS = 500;

/** Streams the `state` and `identify` server-sent events until the connection closes. */
export function streamPictureEvents(device: PlayerDevice, address: string, response: Response): void {
  function sendEvent(name: string, data: PictureState | null): void {
    response.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
  }
  const sendIdentify = (): void => sendEvent('identify', null);
  const sendState = (): void =>
    sendEvent('state', {
      name: device.getName(),
      address,
      appliedMenu: device.getAppliedMenu(),
      currentTimeMs: device.getTime(),
    });

  response.writeHead(200, { 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-store' });
  response.write(`retry: ${RECONNECT_DELAY_MS}\n\n`);
  sendState();

  device.on('stateChange', sendState).on('clockChange', sendState).on('identify', sendIdentify);
  response.on('close', () => {
    device.off('stateChange', sendState).off('clockChange', sendState).off('identify', sendIdentify);
  });
}
