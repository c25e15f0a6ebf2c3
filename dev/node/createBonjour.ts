import { Bonjour } from 'bonjour-service';
import { WILDCARD_HOST } from '../hosts';

/** Opens an mDNS socket on the interface whose address is `host`, or on all of them for `WILDCARD_HOST`. */
export function createBonjour(host: string): Bonjour {
  // A multicast socket receives nothing unless it is bound to the wildcard address.
  // bonjour-service passes these options to multicast-dns, but its types omit them.
  const socketOptions: object = host === WILDCARD_HOST ? {} : { interface: host, bind: WILDCARD_HOST };
  return new Bonjour(socketOptions, (error: Error) => console.warn(`mDNS: ${error.message}`));
}
