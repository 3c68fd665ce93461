import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics.service';

export function createHaptics(): Haptics {
  return {
    playSuccess: () => trigger('notificationSuccess'),
    playSelection: () => trigger('selection'),
  };
}
