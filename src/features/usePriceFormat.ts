import type { PriceFormat } from '../domain/priceFormat';
import { getPriceFormat } from '../store/getPriceFormat';
import { useLibraryQuery } from '../store/useLibraryQuery';
import { useDeviceLocale } from '../ui/useDeviceLocale';

export function usePriceFormat(): PriceFormat {
  const deviceLocale = useDeviceLocale();
  return useLibraryQuery(queries => getPriceFormat(queries.getSettings(), deviceLocale));
}
