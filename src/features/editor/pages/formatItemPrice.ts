import { formatPrice } from '../../../domain/formatPrice';
import type { MenuItem } from '../../../domain/menuItem';
import type { PriceFormat } from '../../../domain/priceFormat';

/** Returns the price for an item's row: "£4.10", "£3.50+" for sizes at several prices, or "". */
export function formatItemPrice(item: MenuItem, priceFormat: PriceFormat): string {
  const entries = item.sizes.length > 0 ? item.sizes : [item];
  const amounts = new Set(entries.flatMap(entry => entry.priceCents ?? []));
  if (amounts.size === 0) return '';
  return `${formatPrice(Math.min(...amounts), priceFormat)}${amounts.size > 1 ? '+' : ''}`;
}
