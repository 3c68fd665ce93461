import { AppState } from 'react-native';
import { createAppStateMonitor } from './createAppStateMonitor';

test('reports active and background, and omits inactive', () => {
  const listener = jest.fn();
  createAppStateMonitor().onChange(listener);
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  for (const status of ['inactive', 'background', 'inactive', 'active'] as const) {
    emitStatus(status);
  }

  expect(listener.mock.calls).toEqual([['background'], ['active']]);
});

test('removes the native subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  jest.mocked(AppState.addEventListener).mockReturnValueOnce(subscription);

  createAppStateMonitor().onChange(jest.fn())();

  expect(subscription.remove).toHaveBeenCalled();
});
