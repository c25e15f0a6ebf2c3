import type { Service } from 'bonjour-service';
import { SERVICE_TYPE } from '../../../src/protocol/constants';
import { LOOPBACK_HOST } from '../../hosts';
import { createBonjour } from '../../node/createBonjour';
import type { DiscoveryEvent } from '../bridgeProtocol';

const QUERY_INTERVAL_MS = 2000;

/** Browses mDNS on loopback for the players whose port `isPortVisible` accepts. Returns the stop function. */
export function browsePlayers(
  isPortVisible: (port: number) => boolean,
  reportEvent: (event: DiscoveryEvent) => void,
): () => void {
  const bonjour = createBonjour(LOOPBACK_HOST);
  const browser = bonjour.find({ type: SERVICE_TYPE });

  // A record sent on loopback lists no address, and its source can be any address of this computer.
  function reportResolved({ name, port, txt }: Service): void {
    if (!isPortVisible(port)) return;
    const service = { instanceName: name, ipv4Addresses: [LOOPBACK_HOST], port, txt: txt ?? {} };
    reportEvent({ type: 'resolved', service });
  }

  browser.on('up', reportResolved);
  browser.on('srv-update', reportResolved);
  browser.on('txt-update', reportResolved);
  browser.on(
    'down',
    ({ name, port }) => isPortVisible(port) && reportEvent({ type: 'removed', instanceName: name }),
  );
  const queryTimer = setInterval(() => browser.update(), QUERY_INTERVAL_MS);

  return () => {
    clearInterval(queryTimer);
    browser.stop();
    bonjour.destroy();
  };
}
