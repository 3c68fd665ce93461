import { BackHandler } from 'react-native';
import { simulateEvent } from './renderApp';

/** Call before rendering. The returned function runs the listeners as Android does, newest first. */
export function installBackButton() {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => simulateEvent(() => [...listeners].reverse().some(listener => listener()));
}
