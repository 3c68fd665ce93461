import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CARD_RADIUS, MAX_PILL_FONT_SCALE, useColors } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLoading?: boolean;
}

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
  isLoading = false,
}: StatusPillProps): ReactElement {
  const colors = useColors();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {isLoading && <ActivityIndicator color={colors[text]} style={styles.spinner} />}
      {icon && <Icon name={icon} size={16} color={text} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={text}
        maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 32,
    maxWidth: '100%',
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  spinner: { transform: [{ scale: 0.75 }] },
  label: { flexShrink: 1 },
});
