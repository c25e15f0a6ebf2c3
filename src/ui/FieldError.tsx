import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from './Icon';
import { Text } from './Text';
import { DURATION_MS, SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useHaptics } from './useHaptics';

const ERROR_ICON_SIZE = 16;
const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: DURATION_MS.control };

interface FieldErrorProps {
  message: string | null | undefined;
}

/** Shows and announces `message`, with the error haptic when it appears. Renders nothing without one. */
export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  const triggerHaptic = useHaptics();
  const hasMessage = Boolean(message);
  useAnnouncement(message);
  useEffect(() => {
    if (hasMessage) triggerHaptic('error');
  }, [hasMessage, triggerHaptic]);

  if (!hasMessage) return null;
  return (
    <Animated.View accessible role="alert" style={[styles.row, FADE_IN]}>
      <Icon icon={CircleAlert} size={ERROR_ICON_SIZE} color="danger" />
      <Text variant="footnote" color="danger" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, marginTop: SPACING.control },
  message: { flex: 1 },
});
