import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/tokens';
import { formatCount } from '../../ui/wording';
import type { ImportFlow } from './useImportFlow';

interface ImportFooterProps {
  flow: ImportFlow;
  confirmLabel: string;
  isConfirmEnabled: boolean;
  onReview: () => void;
  onConfirm: () => void;
}

/** The buttons of both steps of an import. */
export function ImportFooter({
  flow,
  confirmLabel,
  isConfirmEnabled,
  onReview,
  onConfirm,
}: ImportFooterProps): ReactElement {
  if (!flow.isReviewing) {
    const label = flow.itemCount > 0 ? `Review ${formatCount(flow.itemCount, 'item')}` : 'Review';
    return <Button label={label} isDisabled={flow.source.text.trim() === ''} onPress={onReview} />;
  }
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={flow.source.isEditable ? 'Edit text' : 'Back'}
        onPress={() => flow.editText()}
      />
      <Button
        label={confirmLabel}
        isDisabled={!isConfirmEnabled}
        onPress={onConfirm}
        style={styles.confirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.control },
  confirm: { flex: 1 },
});
