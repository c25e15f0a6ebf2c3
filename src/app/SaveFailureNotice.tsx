import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLibrary } from '../store/LibraryContext';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADIUS, SPACING } from '../ui/tokens';
import { announceMessage } from '../ui/useAnnouncement';
import { useHaptics } from '../ui/useHaptics';

export const SAVE_FAILURE_TITLE = 'Changes aren’t saved yet';

export function SaveFailureNotice(): ReactElement {
  const styles = useStyles();
  const library = useLibrary();
  const triggerHaptic = useHaptics();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retrySave(): Promise<void> {
    setIsRetrying(true);
    const isSaved = await library.flushChanges();
    setIsRetrying(false);
    triggerHaptic(isSaved ? 'success' : 'error');
    announceMessage(isSaved ? 'Saved' : SAVE_FAILURE_TITLE);
  }

  return (
    <View style={styles.notice}>
      <View accessible role="alert" style={styles.text}>
        <Text variant="label" color="danger">
          {SAVE_FAILURE_TITLE}
        </Text>
        <Text variant="footnote">Free up some storage, then retry.</Text>
      </View>
      <Button
        size="small"
        label="Retry"
        accessibilityLabel="Retry saving"
        isBusy={isRetrying}
        onPress={retrySave}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.group,
    marginHorizontal: SPACING.group,
    marginTop: SPACING.tiny,
    padding: SPACING.control,
    paddingLeft: SPACING.padding,
    borderRadius: RADIUS.group,
    backgroundColor: colors.dangerSubtle,
  },
  text: { flex: 1 },
}));
