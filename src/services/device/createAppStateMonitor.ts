import { AppState } from 'react-native';
import type { AppStateMonitor } from '../appState.service';

export function createAppStateMonitor(): AppStateMonitor {
  return {
    onChange(listener) {
      const subscription = AppState.addEventListener('change', status => {
        // iOS is 'inactive' behind a system prompt, where the app is still visible.
        if (status === 'active' || status === 'background') {
          listener(status);
        }
      });
      return () => subscription.remove();
    },
  };
}
