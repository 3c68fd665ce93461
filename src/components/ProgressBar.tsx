import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedValue } from '../libs/hooks/useAnimatedValue';
import { FILL_DURATION_MS, useColors, type ColorName } from '../libs/theme';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  percent: number;
  /** Where the fill animation starts. */
  initialPercent?: number;
  /** A lighter extension that shows where the bar would end. */
  previewPercent?: number;
  color?: ColorName;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  percent,
  initialPercent = 0,
  previewPercent = 0,
  color = 'success',
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const animatedPercent = useAnimatedValue(initialPercent, percent, FILL_DURATION_MS);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
  const fillStyle = [styles.fill, { backgroundColor: colors[color] }];
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
      <View style={[fillStyle, styles.preview, { width: `${previewPercent}%` }]} />
      <Animated.View style={[fillStyle, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  fill: { position: 'absolute', height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  preview: { opacity: 0.35 },
});
