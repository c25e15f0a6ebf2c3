import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { BoardCollage } from './BoardCollage';

interface EmptyLibraryProps {
  onCreate(): void;
  onImport(): void;
}

export function EmptyLibrary({ onCreate, onImport }: EmptyLibraryProps): ReactElement {
  const clauseSeparator = useLayout().isLargeText ? ' ' : '\n';
  return (
    <>
      <BoardCollage />
      <Message
        title="No menus yet"
        message={`Pick a look, add what you serve,${clauseSeparator}and send it to your TV.`}
      />
      <View style={styles.buttons}>
        <Button label="Create a menu" icon={Plus} onPress={onCreate} />
        <Button label="Paste or import one" variant="plain" onPress={onImport} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.tiny },
});
