import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from './nativeHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['lightImpact', 'impactLight'],
  ['mediumImpact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('the event %s triggers %s', (event, feedbackType) => {
  nativeHaptics.triggerFeedback(event);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
