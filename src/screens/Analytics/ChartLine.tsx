import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAnimatedValue } from '../../libs/hooks/useAnimatedValue';
import { FILL_DURATION_MS, useColors } from '../../libs/theme';
import { createAmountScale, createIndexScale } from './chartScales';

const MARKER_RADIUS = 6;
const MARKER_OUTER_RADIUS = 11;

interface ChartLineProps {
  amounts: number[];
  selectedIndex: number;
  width: number;
  height: number;
}

/** Decorative. It is drawn from left to right when it mounts. */
export function ChartLine({ amounts, selectedIndex, width, height }: ChartLineProps): ReactElement {
  const { success, background } = useColors();
  const gradientId = useId();
  const progress = useAnimatedValue(0, 1, FILL_DURATION_MS);
  const clipStyle = useAnimatedStyle(() => ({ width: progress.get() * width }));

  const getX = createIndexScale(amounts.length, width);
  const getY = createAmountScale(amounts, height);
  const points = amounts.map((amount, index): [number, number] => [getX(index), getY(amount)]);
  const marker = { cx: getX(selectedIndex), cy: getY(amounts[selectedIndex] ?? 0) };

  // A monotone curve never overshoots, so it cannot show an amount below zero or a falling total.
  const linePath = line().curve(curveMonotoneX)(points) ?? '';
  const areaPath = area().curve(curveMonotoneX).y0(getY(0))(points) ?? '';
  return (
    <View aria-hidden style={{ width }}>
      <Animated.View style={[styles.clip, clipStyle]}>
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={success} stopOpacity={0.24} />
              <Stop offset={1} stopColor={success} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
          <G stroke={success} strokeLinecap="round">
            <Line x1={marker.cx} x2={marker.cx} y1={marker.cy} y2={getY(0)} opacity={0.4} />
            <Path d={linePath} fill="none" strokeWidth={3} />
          </G>
          <Circle {...marker} r={MARKER_OUTER_RADIUS} fill={success} opacity={0.18} />
          <Circle
            {...marker}
            r={MARKER_RADIUS}
            fill={success}
            stroke={background}
            strokeWidth={2}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
