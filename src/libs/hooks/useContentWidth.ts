import { useWindowDimensions } from 'react-native';
import { SCREEN_MARGIN } from '../theme';

/** Returns the width of the window between the screen margins. */
export function useContentWidth(): number {
  return useWindowDimensions().width - 2 * SCREEN_MARGIN;
}
