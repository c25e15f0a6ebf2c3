import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportedPage } from '../../domain/import/importResult';
import { Banner } from '../../ui/Banner';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { PAGE_LIMIT_TITLE } from '../limitWording';
import { groupExtraPages } from './extraMenus';
import { formatPageSummary } from './formatPageSummary';

interface ExtraPagesChoiceProps {
  extraPages: ImportedPage[];
  shouldKeep: boolean;
  onChange: (shouldKeep: boolean) => void;
}

/** Says what exceeds the page limit, and offers to keep it in further menus. */
export function ExtraPagesChoice({ extraPages, shouldKeep, onChange }: ExtraPagesChoiceProps): ReactElement {
  const menus = groupExtraPages(extraPages);
  const keptPages = shouldKeep ? menus.flat() : [];
  const omittedPages = extraPages.slice(keptPages.length);
  const menuText = menus.length === 1 ? 'a second menu' : `${menus.length} more menus`;
  const sentences = [
    keptPages.length > 0 && `${formatPageSummary(keptPages)} will go in ${menuText}.`,
    omittedPages.length > 0 && `${formatPageSummary(omittedPages)} will be left out.`,
  ];
  return (
    <Banner title={PAGE_LIMIT_TITLE} message={sentences.filter(Boolean).join(' ')}>
      <View style={styles.choice}>
        <Text aria-hidden variant="label" style={styles.label}>
          Create {menuText}
        </Text>
        <Switch accessibilityLabel={`Create ${menuText}`} isOn={shouldKeep} onChange={onChange} />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.group, marginBottom: -SPACING.control },
  label: { flex: 1 },
});
