import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIELD_RADIUS, useColors } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  isRound?: boolean;
}

export function IconTile({
  icon,
  size = 36,
  tone = 'accent',
  isRound = false,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const { text, fill } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : FIELD_RADIUS };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
