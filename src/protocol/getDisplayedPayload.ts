import { convertToBasicPayload } from './convertToBasicPayload';
import { expandPayload } from './expandPayload';
import type { MenuPayload } from './menuPayload';
import type { PublishedSnapshot } from './publishedSnapshot';

/** Returns what a player draws after it has received `payload` in the given `form`. */
export function getDisplayedPayload({ payload, form, priceFormat }: PublishedSnapshot): MenuPayload {
  return form === 'extended' ? payload : expandPayload(convertToBasicPayload(payload), priceFormat);
}
