import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Message } from '../../../ui/Message';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useLayout } from '../../../ui/useLayout';
import { usePageQuery } from '../EditorSessionContext';

interface EmptyPageProps {
  pageId: string;
  onAddItem: () => void;
  onImport: () => void;
}

export function EmptyPage({ pageId, onAddItem, onImport }: EmptyPageProps): ReactElement {
  const { isShort, isLargeText } = useLayout();
  const isCompact = isShort || isLargeText;
  const pageTitle = usePageQuery(pageId, page => page.title);
  const title = `Nothing on ${pageTitle || 'this page'} yet`;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {isCompact ? (
        <Text role="heading" variant="title3" align="center" numberOfLines={1}>
          {title}
        </Text>
      ) : (
        <Message title={title} message="Items appear on the board as you type." />
      )}
      <Button
        icon={Plus}
        size={isCompact ? 'small' : 'regular'}
        label="Add the first item"
        onPress={onAddItem}
        style={styles.button}
      />
      <Button variant="plain" size="small" label="Paste a list" onPress={onImport} style={styles.button} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.control,
    paddingHorizontal: SPACING.margin,
    paddingBottom: SPACING.control,
  },
  button: { alignSelf: 'center' },
});
