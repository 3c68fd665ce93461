import { trigger } from 'react-native-haptic-feedback';
import { createHaptics } from './createHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['playSuccess', 'notificationSuccess'],
  ['playSelection', 'selection'],
] as const)('%s triggers %s without overriding system settings', (methodName, feedbackType) => {
  createHaptics()[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
