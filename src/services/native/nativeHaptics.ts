import { trigger } from 'react-native-haptic-feedback';
import type { HapticEvent, Haptics } from '../Haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  lightImpact: 'impactLight',
  mediumImpact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const satisfies Record<HapticEvent, string>;

export const nativeHaptics: Haptics = {
  triggerFeedback: event => trigger(FEEDBACK_TYPES[event]),
};
