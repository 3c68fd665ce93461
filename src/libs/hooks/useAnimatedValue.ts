import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Eases from `initialValue` to `targetValue`, or jumps there under Reduce Motion. */
export function useAnimatedValue(
  initialValue: number,
  targetValue: number,
  durationMs: number,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(targetValue, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [value, targetValue, durationMs]);
  return value;
}
