import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClippedEdges } from '../libs/hooks/useClippedEdges';
import { useColors } from '../libs/theme';

interface ScrollDividersProps {
  edges: ClippedEdges;
  /** The scroll view. */
  children: ReactNode;
}

/** Separates scrolling content from the header or footer that cuts it off. */
export function ScrollDividers({ edges, children }: ScrollDividersProps): ReactElement {
  const dividerStyle = [styles.divider, { backgroundColor: useColors().border }];
  return (
    <View style={styles.container}>
      {children}
      {edges.isTopClipped && <View testID="top-divider" style={[dividerStyle, styles.top]} />}
      {edges.isBottomClipped && (
        <View testID="bottom-divider" style={[dividerStyle, styles.bottom]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  divider: { position: 'absolute', left: 0, right: 0, height: 1 },
  top: { top: 0 },
  // Outside the container, so that it coincides with the border of a tab bar below.
  bottom: { bottom: -1 },
});
