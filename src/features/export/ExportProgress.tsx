import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

interface ExportProgressProps {
  completedCount: number;
  totalCount: number;
  onStop(): void;
}

export function ExportProgress({ completedCount, totalCount, onStop }: ExportProgressProps): ReactElement {
  return (
    <View style={styles.progress}>
      <Text weight="medium" align="center" isTabular>
        {`Drawing slide ${completedCount + 1} of ${totalCount}`}
      </Text>
      <ProgressBar accessibilityLabel="Drawing the slides" progress={completedCount / totalCount} />
      <Button label="Stop" variant="secondary" style={styles.stopButton} onPress={onStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.group, paddingTop: SPACING.group },
  stopButton: { marginTop: SPACING.group },
});
