import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALES,
  TEXT_STYLES,
  useColors,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../libs/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'textPrimary',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.shrinkable,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // iOS shrinks only the font, so text with a fixed line height may never fit.
  shrinkable: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
