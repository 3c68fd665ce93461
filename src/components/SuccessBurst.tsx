import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useAnimatedValue } from '../libs/hooks/useAnimatedValue';
import { useIsShortWindow } from '../libs/hooks/useIsShortWindow';
import { FILL_DURATION_MS, useColors } from '../libs/theme';
import { Icon, type IconName } from './Icon';

const RAY_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

interface SuccessBurstProps {
  icon?: IconName;
  /** Replaces the icon. */
  emoji?: string | null;
}

export function SuccessBurst({
  icon = 'checkmark',
  emoji = null,
}: SuccessBurstProps): ReactElement {
  const colors = useColors();
  const size = useIsShortWindow() ? 96 : 200;
  const progress = useAnimatedValue(0, 1, FILL_DURATION_MS);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, burstStyle]}>
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          <Circle r={56} fill={colors.successSurface} />
          {RAY_ANGLES.map((angle, index) => (
            <G key={angle} transform={`rotate(${angle})`}>
              <Path
                d="M0 -88v-8"
                stroke={index % 2 === 0 ? colors.accent : colors.success}
                strokeWidth={5}
                strokeLinecap="round"
              />
              <Circle
                cx={30}
                cy={-72}
                r={3}
                fill={index % 2 === 0 ? colors.success : colors.accent}
              />
            </G>
          ))}
        </Svg>
      </Animated.View>
      <View>
        {emoji === null ? (
          <Icon name={icon} size={size * 0.3} color="success" />
        ) : (
          <Text
            allowFontScaling={false}
            style={{ fontSize: size * 0.26, color: colors.textPrimary }}
          >
            {emoji}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
