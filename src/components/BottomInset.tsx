import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The last child of content that scrolls behind the home indicator. */
export function BottomInset(): ReactElement {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
