export const PROTOCOL_VERSION = 1;
export const DEFAULT_PLAYER_PORT = 7420;

/** Players advertise `_menuboard._tcp`. mDNS libraries add the underscores and the protocol. */
export const SERVICE_TYPE = 'menuboard';

export const EXTENDED_MENU_CAPABILITY = 'extendedMenu';
