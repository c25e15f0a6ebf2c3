import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { CONTROL_HEIGHT, RADIUS, SHADOW, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { BackupTask, RunningState } from './useBackupFlow';

const TASK_TITLES: Record<BackupTask, string> = {
  saving: 'Preparing the backup…',
  checking: 'Checking the backup…',
  restoring: 'Restoring…',
};

interface BackupProgressProps {
  state: RunningState;
  onCancel: () => void;
}

/** Takes the place of the page's two buttons, at their height. */
export function BackupProgress({
  state: { task, completedCount, totalCount },
  onCancel,
}: BackupProgressProps): ReactElement {
  const styles = useStyles();
  const title = TASK_TITLES[task];
  useAnnouncement(title);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="headline">{title}</Text>
          <Text variant="callout" color="textSecondary" isTabular>
            {totalCount > 0 ? `Photo ${completedCount} of ${totalCount}` : 'Keep Menu Board open'}
          </Text>
        </View>
        {task !== 'restoring' && (
          <Button size="small" variant="secondary" label="Cancel" onPress={onCancel} />
        )}
      </View>
      <ProgressBar accessibilityLabel={title} progress={totalCount > 0 ? completedCount / totalCount : 0} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    minHeight: 2 * CONTROL_HEIGHT + SPACING.control,
    justifyContent: 'center',
    gap: SPACING.padding,
    padding: SPACING.padding,
    borderRadius: RADIUS.group,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.group,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.group },
  titles: { flex: 1 },
}));
