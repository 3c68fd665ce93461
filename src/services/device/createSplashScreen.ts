import { hide } from 'react-native-bootsplash';
import type { SplashScreen } from '../splashScreen.service';

export function createSplashScreen(): SplashScreen {
  return {
    hide() {
      hide({ fade: true });
    },
  };
}
