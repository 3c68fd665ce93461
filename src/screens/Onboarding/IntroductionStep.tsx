import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { useAnimatedValue } from '../../libs/hooks/useAnimatedValue';
import { useBackButton } from '../../libs/hooks/useBackButton';
import { TRANSITION_DURATION_MS, useColors } from '../../libs/theme';
import { CaptureIllustration, DecideIllustration, WaitIllustration } from './Illustrations';
import { OnboardingPage } from './OnboardingPage';

const CARDS = [
  { name: 'capture', Illustration: CaptureIllustration },
  { name: 'wait', Illustration: WaitIllustration },
  { name: 'decide', Illustration: DecideIllustration },
] as const;

const DOT_SIZE = 8;

export function IntroductionStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation('onboarding');
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(0);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === CARDS.length - 1;

  function showPage(index: number): void {
    setPageIndex(index);
    pagerRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  useBackButton(pageIndex > 0, () => showPage(pageIndex - 1));

  function handleScroll(offsetX: number): void {
    const nearestIndex = Math.round(offsetX / width);
    if (nearestIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = nearestIndex;
      setPageIndex(nearestIndex);
    }
  }

  return (
    <>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}
      >
        {CARDS.map(({ name, Illustration }, index) => (
          <View key={name} aria-hidden={index !== pageIndex} style={[styles.page, { width }]}>
            <OnboardingPage
              Illustration={Illustration}
              title={t(`cards.${name}.title`)}
              message={t(`cards.${name}.message`)}
            />
          </View>
        ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={t('pageIndicator', { position: pageIndex + 1, total: CARDS.length })}
        style={styles.dots}
      >
        {CARDS.map(({ name }, index) => (
          <PageDot key={name} isCurrent={index === pageIndex} />
        ))}
      </View>
      <ScreenFooter>
        <Button label={t('next')} onPress={isLastPage ? onDone : () => showPage(pageIndex + 1)} />
      </ScreenFooter>
    </>
  );
}

function PageDot({ isCurrent }: { isCurrent: boolean }): ReactElement {
  const colors = useColors();
  const width = useAnimatedValue(
    DOT_SIZE,
    isCurrent ? 3 * DOT_SIZE : DOT_SIZE,
    TRANSITION_DURATION_MS,
  );
  const widthStyle = useAnimatedStyle(() => ({ width: width.get() }));
  const backgroundColor = isCurrent ? colors.accent : colors.border;
  return <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />;
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  dots: {
    paddingTop: 8,
    paddingBottom: 24,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
  },
  dot: { height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
