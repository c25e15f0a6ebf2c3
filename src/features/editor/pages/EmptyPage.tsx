import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Message } from '../../../ui/Message';
import { SPACING } from '../../../ui/tokens';
import { usePageQuery } from '../EditorSessionContext';

interface EmptyPageProps {
  pageId: string;
  onAddItem: () => void;
  onImport: () => void;
}

export function EmptyPage({ pageId, onAddItem, onImport }: EmptyPageProps): ReactElement {
  const title = usePageQuery(pageId, page => page.title);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Message
        title={`Nothing on ${title || 'this page'} yet`}
        message="Items appear on the board as you type."
      />
      <Button icon={Plus} label="Add the first item" onPress={onAddItem} style={styles.button} />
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
