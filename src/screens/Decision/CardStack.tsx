import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText';
import type { Decision, Hold } from '../../domain/hold/hold';
import { CARD_RADIUS, PILL_RADIUS, useColors } from '../../libs/theme';
import { DecisionCard } from './DecisionCard';

const DRAG_START_DISTANCE = 12;
const DECISION_DISTANCE = 110;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.08;
const TILT_DEGREES_PER_POINT = 0.04;
const EXIT_DURATION_MS = 160;

interface CardStackProps {
  hold: Hold;
  laterHoldCount: number;
  onSwipe: (decision: Decision) => Promise<void>;
}

/** The top card follows the finger: left skips, right buys. */
export function CardStack({ hold, laterHoldCount, onSwipe }: CardStackProps): ReactElement {
  const { t } = useTranslation('decision');
  const navigation = useNavigation();
  const colors = useColors();
  const exitDistance = useWindowDimensions().width * 1.2;
  const offsetX = useSharedValue(0);

  async function finishSwipe(decision: Decision): Promise<void> {
    await onSwipe(decision);
    // The card is still mounted only when the write failed.
    offsetX.set(withSpring(0));
  }

  const panGesture = usePanGesture({
    testID: 'decision-card-pan',
    activeOffsetX: [-DRAG_START_DISTANCE, DRAG_START_DISTANCE],
    onUpdate: event => {
      offsetX.set(event.translationX);
    },
    onDeactivate: event => {
      const distance = event.translationX + event.velocityX * FLICK_SECONDS;
      const isReversed = distance * event.translationX < 0;
      if (event.canceled || isReversed || Math.abs(distance) < DECISION_DISTANCE) {
        offsetX.set(withSpring(0));
        return;
      }
      const decision: Decision = distance < 0 ? 'skipped' : 'bought';
      offsetX.set(
        withTiming(Math.sign(distance) * exitDistance, { duration: EXIT_DURATION_MS }, () => {
          scheduleOnRN(finishSwipe, decision);
        }),
      );
    },
  });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { rotate: `${offsetX.get() * TILT_DEGREES_PER_POINT}deg` },
    ],
  }));

  function openDetail(): void {
    if (Math.abs(offsetX.get()) < 1) {
      navigation.navigate('HoldDetail', { holdId: hold.id });
    }
  }

  return (
    <View style={styles.fill}>
      {laterHoldCount > 1 && (
        <View style={[styles.edge, styles.farEdge, { backgroundColor: colors.surface }]} />
      )}
      {laterHoldCount > 0 && <View style={[styles.edge, { backgroundColor: colors.border }]} />}
      <View style={styles.fill}>
        {laterHoldCount > 0 && (
          <View style={[styles.nextCard, { backgroundColor: colors.border }]} />
        )}
        <GestureDetector gesture={panGesture} touchAction="pan-y">
          <Animated.View style={[styles.fill, dragStyle]}>
            <Pressable
              role="button"
              accessibilityHint={t('detailsHint')}
              onPress={openDetail}
              style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
            >
              <DecisionCard hold={hold} />
            </Pressable>
            <SwipeLabel label={t('skip')} direction={-1} offsetX={offsetX} />
            <SwipeLabel label={t('buy')} direction={1} offsetX={offsetX} />
          </Animated.View>
        </GestureDetector>
      </View>
    </View>
  );
}

interface SwipeLabelProps {
  label: string;
  direction: -1 | 1;
  offsetX: SharedValue<number>;
}

function SwipeLabel({ label, direction, offsetX }: SwipeLabelProps): ReactElement {
  const colors = useColors();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp((direction * offsetX.get()) / DECISION_DISTANCE, 0, 1),
  }));
  const sideStyle =
    direction < 0
      ? { right: 16, backgroundColor: colors.success }
      : { left: 16, backgroundColor: colors.textPrimary };
  return (
    <Animated.View aria-hidden style={[styles.swipeLabel, sideStyle, fadeStyle]}>
      <AppText variant="section" color="background">
        {label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  pressed: { transform: [{ scale: 0.99 }] },
  edge: {
    height: 9,
    marginHorizontal: 16,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  farEdge: { marginHorizontal: 32 },
  nextCard: {
    position: 'absolute',
    top: 0,
    bottom: 24,
    left: 16,
    right: 16,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  swipeLabel: {
    position: 'absolute',
    top: 16,
    borderRadius: PILL_RADIUS,
    paddingHorizontal: 18,
    paddingVertical: 8,
    pointerEvents: 'none',
  },
});
