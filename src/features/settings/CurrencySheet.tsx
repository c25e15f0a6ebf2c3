import { useState, type ReactElement } from 'react';
import { formatPrice } from '../../domain/formatPrice';
import { BottomSheet } from '../../ui/BottomSheet';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { SearchResultList } from '../../ui/SearchResultList';
import { Text } from '../../ui/Text';
import { useDeviceLocale } from '../../ui/useDeviceLocale';
import { useHaptics } from '../../ui/useHaptics';
import { useSheet } from '../../ui/useSheet';
import { getCurrencyName, listCurrencies, matchesCurrency } from './currencies';

const SAMPLE_PRICE_CENTS = 2450;

interface CurrencySheetProps {
  /** Null follows the device. */
  pinnedCurrency: string | null;
  onSelect: (currency: string | null) => void;
  onClose: () => void;
}

export function CurrencySheet({ pinnedCurrency, onSelect, onClose }: CurrencySheetProps): ReactElement {
  const { sheetRef, closeSheet } = useSheet();
  const triggerHaptic = useHaptics();
  const { locale, currency: deviceCurrency } = useDeviceLocale();
  const [query, setQuery] = useState('');
  // The order is fixed while the sheet is open, so a chosen row does not move as the sheet closes.
  const [currencies] = useState(() => [null, ...listCurrencies(pinnedCurrency, deviceCurrency)]);

  function renderRow({ item: currency }: { item: string | null }): ReactElement {
    const samplePrice = formatPrice(SAMPLE_PRICE_CENTS, { locale, currency: currency ?? deviceCurrency });
    return (
      <ListRow
        title={currency ? getCurrencyName(currency) : 'Same as this phone'}
        subtitle={currency ? undefined : getCurrencyName(deviceCurrency)}
        trailing={
          <Text variant="title3" color="textSecondary">
            {samplePrice}
          </Text>
        }
        isSelected={currency === pinnedCurrency}
        onPress={() => {
          triggerHaptic('selection');
          onSelect(currency);
          closeSheet();
        }}
      />
    );
  }

  return (
    <BottomSheet
      ref={sheetRef}
      title="Currency"
      subtitle="Changes the symbol, not the amounts."
      isFullHeight
      isScrollable={false}
      onClose={onClose}
    >
      <SearchField label="Search currencies" value={query} onChangeText={setQuery} />
      <SearchResultList
        data={currencies.filter(currency => matchesCurrency(currency ?? deviceCurrency, query))}
        keyExtractor={currency => currency ?? 'device'}
        renderItem={renderRow}
        emptyMessage="No currency matches that. Try its name or its three-letter code."
        keyboardDismissMode="on-drag"
      />
    </BottomSheet>
  );
}
