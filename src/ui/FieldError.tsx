import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { IconNote } from './IconNote';
import { DURATION_MS } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useHaptics } from './useHaptics';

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

  if (!message) return null;
  return (
    <Animated.View accessible role="alert" style={FADE_IN}>
      <IconNote icon={CircleAlert} color="danger">
        {message}
      </IconNote>
    </Animated.View>
  );
}
