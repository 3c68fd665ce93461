import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenBody } from '../../components/Screen';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { useIsShortWindow } from '../../libs/hooks/useIsShortWindow';

const MAX_ILLUSTRATION_SIZE = 260;

interface OnboardingPageProps {
  Illustration: ComponentType<{ size: number }>;
  title: string;
  message: string;
  children?: ReactNode;
}

export function OnboardingPage({
  Illustration,
  title,
  message,
  children,
}: OnboardingPageProps): ReactElement {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const isCompact = isLargeText || (isShortWindow && children !== undefined);
  const size = Math.min(MAX_ILLUSTRATION_SIZE, height * (isCompact ? 0.23 : 0.31));
  return (
    <ScreenBody alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <View aria-hidden style={[styles.illustration, { marginBottom: size * 0.16 }]}>
        <Illustration size={size} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: 8, justifyContent: 'center', gap: 10 },
  illustration: { alignItems: 'center' },
  message: { maxWidth: 320, marginBottom: 8, alignSelf: 'center', lineHeight: 24 },
});
