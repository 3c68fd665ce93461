import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedValue } from '../libs/hooks/useAnimatedValue';
import { PILL_RADIUS, TRANSITION_DURATION_MS, useColors } from '../libs/theme';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowContentProps, 'label' | 'icon' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so its touch target is as large as the row. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const offset = useAnimatedValue(targetOffset, targetOffset, TRANSITION_DURATION_MS);
  const thumbStyle = useAnimatedStyle(() => ({ marginStart: offset.get() }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={content.label}
      accessibilityHint={content.description}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content}>
        <View
          style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.switchTrack }]}
        >
          <Animated.View style={[styles.thumb, { backgroundColor: colors.white }, thumbStyle]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 4, padding: 2, borderRadius: PILL_RADIUS },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: PILL_RADIUS },
});
