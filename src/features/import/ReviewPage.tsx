import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportedPage } from '../../domain/import/importResult';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { usePriceFormat } from '../usePriceFormat';
import { ReviewItemRow } from './ReviewItemRow';

export interface LabeledPage extends ImportedPage {
  /** Where the page goes, such as "Page 2". */
  label: string;
}

export function ReviewPage({ title, label, items }: LabeledPage): ReactElement {
  const priceFormat = usePriceFormat();
  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="title3"
          color={title ? 'textPrimary' : 'textSecondary'}
          style={styles.title}
        >
          {title || 'No title'}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {label}
        </Text>
      </View>
      {items.map((item, index) => (
        <ReviewItemRow key={index} item={item} priceFormat={priceFormat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { marginTop: SPACING.control },
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.control,
    marginBottom: SPACING.hairline,
  },
  title: { flex: 1 },
});
