import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getBoardStrings } from '../../../domain/boardStrings/getBoardStrings';
import { DIETARY_TAGS, type DietaryTag } from '../../../domain/menuItem';
import { Chip } from '../../../ui/Chip';
import { SPACING } from '../../../ui/tokens';
import type { ItemModel } from './createItemModel';

const TAG_LABELS = getBoardStrings('en').tags;

interface TagChipsProps {
  model: ItemModel;
  tags: DietaryTag[];
}

export const TagChips = memo(function TagChips({ model, tags }: TagChipsProps): ReactElement {
  function toggleTag(toggledTag: DietaryTag): void {
    model.updateFields({ tags: DIETARY_TAGS.filter(tag => tags.includes(tag) !== (tag === toggledTag)) });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {DIETARY_TAGS.map(tag => (
        <Chip
          key={tag}
          label={TAG_LABELS[tag]}
          hasCheck
          isSelected={tags.includes(tag)}
          onPress={() => toggleTag(tag)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.margin, marginTop: SPACING.tiny },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.margin },
});
