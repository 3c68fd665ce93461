import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_RADIUS, useColors, type ColorName } from '../libs/theme';

interface CardProps extends ViewProps {
  color?: ColorName;
}

export function Card({ color = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors[color] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: 16 },
});
