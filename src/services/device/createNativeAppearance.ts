import { Appearance } from 'react-native';
import type { NativeAppearance } from '../nativeAppearance.service';

export function createNativeAppearance(): NativeAppearance {
  return {
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
