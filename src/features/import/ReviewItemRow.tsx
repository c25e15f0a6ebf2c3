import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getBoardStrings } from '../../domain/boardStrings/getBoardStrings';
import { formatPrice } from '../../domain/formatPrice';
import type { ImportedItem } from '../../domain/import/importResult';
import type { PriceFormat } from '../../domain/priceFormat';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface ReviewItemRowProps {
  item: ImportedItem;
  priceFormat: PriceFormat;
}

export function ReviewItemRow({ item, priceFormat }: ReviewItemRowProps): ReactElement {
  const styles = useStyles();
  const boardStrings = getBoardStrings('en');
  const priceText = (item.sizes.length > 0 ? item.sizes : [item])
    .map(({ priceCents }) => (priceCents === null ? 'No price' : formatPrice(priceCents, priceFormat)))
    .join(' / ');
  const sizeText = item.sizes.some(size => size.label !== '')
    ? item.sizes.map(size => size.label || '–').join(' / ')
    : '';
  const details = [
    item.description,
    ...item.tags.map(tag => boardStrings.tags[tag]),
    item.soldOut ? boardStrings.soldOut : '',
  ]
    .filter(text => text !== '')
    .join(' · ');
  const hasPrice = item.priceCents !== null || item.sizes.length > 0;
  return (
    <View accessible style={styles.item}>
      <View style={styles.line}>
        <Text style={styles.name}>{item.name}</Text>
        <View style={styles.leader} />
        <Text
          weight={hasPrice ? 'medium' : undefined}
          color={hasPrice ? 'textPrimary' : 'textSecondary'}
          align="right"
          isTabular
          style={styles.price}
        >
          {priceText}
        </Text>
      </View>
      {(details !== '' || sizeText !== '') && (
        <View style={styles.detailLine}>
          <Text variant="footnote" color="textSecondary" style={styles.details}>
            {details}
          </Text>
          <Text variant="footnote" color="textSecondary" align="right" style={styles.price}>
            {sizeText}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: { paddingVertical: SPACING.tiny },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.control },
  name: { flexShrink: 1 },
  leader: { flexGrow: 1, height: 1, marginBottom: SPACING.small, backgroundColor: colors.track },
  price: { maxWidth: '60%' },
  detailLine: { flexDirection: 'row', gap: SPACING.control },
  details: { flex: 1 },
}));
