import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { usePriceFormat } from '../usePriceFormat';
import { describeCurrency } from './currencies';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';

/** The length of "Australian dollar ($)". A longer description would break the title beside it. */
const MAX_INLINE_LENGTH = 21;

export function CurrencyRow({ onPress }: { onPress: () => void }): ReactElement {
  const description = describeCurrency(usePriceFormat());
  const isStacked = useHasNarrowRows() || description.length > MAX_INLINE_LENGTH;
  return (
    <ListRow
      icon={Coins}
      title="Currency"
      subtitle={isStacked ? description : undefined}
      value={isStacked ? undefined : description}
      onPress={onPress}
    />
  );
}
