import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ProgressRing } from './ProgressRing';

const MAX_RING_SIZE = 132;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills the space of missing content, whether it is empty, locked or failed. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height / 6.4);
  return (
    <View style={styles.container}>
      <ProgressRing progress={0.72} size={ringSize} strokeWidth={ringSize / 15}>
        <Icon name={icon} size={ringSize * 0.38} />
      </ProgressRing>
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 20, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: 20 },
  message: { maxWidth: 320, marginTop: 6 },
  actions: { minWidth: 220, maxWidth: '100%', marginTop: 20, gap: 8 },
});
