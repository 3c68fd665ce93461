import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, useColors } from '../libs/theme';
import { AppText } from './AppText';

export function PlusBadge(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentSurface }]}>
      <AppText
        variant="label"
        weight="bold"
        color="accentText"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {t('plus')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: 5, paddingVertical: 1 },
  text: { fontSize: 10, lineHeight: 14, letterSpacing: 0.3 },
});
