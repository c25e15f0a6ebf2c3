import { useNavigation } from '@react-navigation/native';
import Cast from 'lucide-react-native/icons/cast';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../ui/Button';
import type { SheetHandle } from '../../ui/SheetModal';
import { SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { formatCount } from '../../ui/wording';
import type { PublishSession } from './usePublishSession';

const DISMISS_BUTTON_WIDTH = 104;

interface PublishFooterProps {
  session: PublishSession;
  closeSheet: SheetHandle['close'];
}

function getRetryLabel(failedCount: number): string {
  if (failedCount === 1) return 'Try again';
  return failedCount === 2 ? 'Retry both' : `Retry all ${failedCount}`;
}

export function PublishFooter({ session, closeSheet }: PublishFooterProps): ReactElement {
  const navigation = useNavigation();
  const { isNarrow, isLargeText } = useLayout();
  const { phase, entries, selectedIds, failedIds, isNetworkAvailable, sendToScreens } = session;

  function getMainAction(): ButtonProps {
    if (phase === 'failed') {
      const label = getRetryLabel(failedIds.length);
      return {
        label,
        icon: RotateCw,
        isDisabled: !isNetworkAvailable,
        onPress: () => sendToScreens(failedIds),
      };
    }
    if (entries.length === 0 && isNetworkAvailable) {
      const showScreens = (): void => navigation.navigate('Tabs', { screen: 'ScreenList' }, { pop: true });
      return { label: 'Find my TV', variant: 'primary', onPress: () => closeSheet(showScreens) };
    }
    const isDisabled = selectedIds.length === 0;
    const accessibilityLabel = isDisabled
      ? 'Publish'
      : `Publish to ${formatCount(selectedIds.length, 'screen')}`;
    const label = isNarrow ? 'Publish' : accessibilityLabel;
    return { label, accessibilityLabel, icon: Cast, isDisabled, onPress: () => sendToScreens(selectedIds) };
  }

  if (phase === 'sending')
    return <Button variant="secondary" label="Stop sending" onPress={session.stopSending} />;
  if (phase === 'published') return <Button label="Done" onPress={closeSheet} />;

  const cancelLabel = isNetworkAvailable ? 'Cancel' : 'Close';
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Button
        variant="secondary"
        label={phase === 'failed' ? 'Done' : cancelLabel}
        onPress={closeSheet}
        style={styles.dismissButton}
      />
      <Button variant="accent" {...getMainAction()} style={!isLargeText && styles.mainButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.control },
  column: { flexDirection: 'column-reverse', gap: SPACING.control },
  dismissButton: { minWidth: DISMISS_BUTTON_WIDTH },
  mainButton: { flex: 1 },
});
