import { IANAZone } from 'luxon';
import type { PriceFormat } from '../../src/domain/priceFormat';
import { basicPayloadSchema } from '../../src/protocol/basicPayload';
import { expandPayload, partialPayloadSchema } from '../../src/protocol/expandPayload';
import type { MenuPayload } from '../../src/protocol/menuPayload';
import { parseRequestValue } from './parseRequestValue';
import { RequestError } from './RequestError';

/** Applies when a payload has no `locale` or `priceText`. */
const PLAYER_PRICE_FORMAT: PriceFormat = { locale: 'en-US', currency: 'USD' };

function assertValidLocale(locale: string): void {
  try {
    Intl.getCanonicalLocales(locale);
  } catch {
    throw new RequestError(400, `locale: Expected a BCP 47 language tag, received "${locale}"`);
  }
}

/** Returns the body of `PUT /menu` in the extended form, or throws a 400. */
export function parseMenuBody(body: unknown, hasExtendedMenu: boolean): MenuPayload {
  const payload = parseRequestValue(hasExtendedMenu ? partialPayloadSchema : basicPayloadSchema, body);
  if (!IANAZone.isValidZone(payload.timezone)) {
    throw new RequestError(400, `timezone: Expected an IANA time zone, received "${payload.timezone}"`);
  }
  const expandedPayload = expandPayload(payload, PLAYER_PRICE_FORMAT);
  assertValidLocale(expandedPayload.locale);
  return expandedPayload;
}
