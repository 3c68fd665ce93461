import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../libs/hooks/useAppStore';
import { usePaywall } from '../../libs/hooks/usePaywall';
import { MAX_BAR_FONT_SCALE, SCREEN_MARGIN, useColors } from '../../libs/theme';

const AD_BAR_HEIGHT = 56;

export function AdBar(): ReactElement {
  const { t } = useTranslation('home');
  const colors = useColors();
  const { AdSlot } = useServices();
  const openPaywall = usePaywall();
  return (
    <View
      role="complementary"
      aria-label={t('ad.region')}
      style={[styles.bar, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.label, { borderColor: colors.textMuted }]}>
        <AppText
          variant="footnote"
          weight="semibold"
          color="textMuted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('ad.label')}
        </AppText>
      </View>
      <View style={styles.slot}>
        <AdSlot />
      </View>
      <TextButton label={t('ad.remove')} onPress={() => openPaywall('ads')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: AD_BAR_HEIGHT,
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 10,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
  },
  label: { borderWidth: 1, borderRadius: 5, paddingHorizontal: 5 },
  slot: { flex: 1, marginStart: 12 },
});
