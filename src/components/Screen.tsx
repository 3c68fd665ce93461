import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClippedEdges } from '../libs/hooks/useClippedEdges';
import { SCREEN_MARGIN, useColors } from '../libs/theme';
import { ScrollDividers } from './ScrollDividers';

interface ScreenProps {
  children: ReactNode;
  /** Leaves the bottom safe area to the tab bar, or to a `BottomInset` in the scrolling content. */
  extendsToBottom?: boolean;
}

/** The root of every screen. Its content stays clear of the safe areas and the keyboard. */
export function Screen({ children, extendsToBottom = false }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: extendsToBottom ? 0 : insets.bottom,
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
  onLayout,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const { edges, scrollHandlers } = useClippedEdges();
  return (
    <ScrollDividers edges={edges}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.body, contentContainerStyle]}
        {...scrollViewProps}
        {...scrollHandlers}
        onLayout={event => {
          scrollHandlers.onLayout?.(event);
          onLayout?.(event);
        }}
      />
    </ScrollDividers>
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
