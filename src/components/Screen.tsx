import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, useColors } from '../libs/theme';

interface ScreenProps {
  children: ReactNode;
  /** The tab bar covers the bottom safe area itself. */
  isInsideTabs?: boolean;
}

/** The root of every screen. Its content stays clear of the safe areas and the keyboard. */
export function Screen({ children, isInsideTabs = false }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isInsideTabs ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, padding, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling part of a screen, with the screen margins. */
export function ScreenBody({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.body, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** The buttons that stay at the bottom of a screen, above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 20 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8, gap: 8 },
});
