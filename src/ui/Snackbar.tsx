import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { Button } from './Button';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { CONTROL_HEIGHT, RADIUS, SHADOW, SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';

const SNACKBAR_DURATION_MS = 5000;

interface SnackbarProps {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Called after five seconds, and after the action. */
  onDismiss: () => void;
}

/** A brief notice that the caller mounts and positions. A new `message` or `key` restarts its timer. */
export function Snackbar({ message, action, onDismiss }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const { clock } = useServices();
  const handleTimeout = useEffectEvent(onDismiss);
  useAnnouncement(message);
  useEffect(() => clock.startTimer(() => handleTimeout(), SNACKBAR_DURATION_MS), [clock, message]);

  return (
    <View role="status" style={styles.snackbar}>
      <Text variant="callout" weight="medium" color="onPrimary" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          size="small"
          label={action.label}
          onPress={() => {
            action.onPress();
            onDismiss();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  snackbar: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.padding,
    paddingRight: SPACING.tiny,
    borderRadius: RADIUS.group,
    backgroundColor: colors.primary,
    boxShadow: SHADOW.floating,
  },
  message: { flex: 1, paddingVertical: SPACING.control, paddingRight: SPACING.group },
}));
