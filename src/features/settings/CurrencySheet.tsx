import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { formatPrice } from '../../domain/formatPrice';
import { BottomSheet } from '../../ui/BottomSheet';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useDeviceLocale } from '../../ui/useDeviceLocale';
import { useHaptics } from '../../ui/useHaptics';
import { useSheet } from '../../ui/useSheet';
import { getCurrencyName, listCurrencies, matchesCurrency } from './currencies';

const SAMPLE_PRICE_CENTS = 2450;

/** Each row builds its own number formatter, so the list renders only a little beyond what is visible. */
const LIST_WINDOW_SIZE = 3;

interface CurrencySheetProps {
  /** Null follows the device. */
  pinnedCurrency: string | null;
  onSelect: (currency: string | null) => void;
  onClose: () => void;
}

function RowDivider(): ReactElement {
  return <Divider inset={SPACING.padding} />;
}

export function CurrencySheet({ pinnedCurrency, onSelect, onClose }: CurrencySheetProps): ReactElement {
  const styles = useStyles();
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
      <FlatList
        data={currencies.filter(currency => matchesCurrency(currency ?? deviceCurrency, query))}
        keyExtractor={currency => currency ?? 'device'}
        renderItem={renderRow}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyText}>
            No currency matches that. Try its name or its three-letter code.
          </Text>
        }
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { flexGrow: 0, borderRadius: RADIUS.group, backgroundColor: colors.surface },
  emptyText: { padding: SPACING.margin },
}));
