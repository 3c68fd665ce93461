import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES, MAX_BAR_FONT_SCALE } from '../libs/theme';
import { AppText } from './AppText';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="section" weight="regular" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {t('brand.prefix')}
      <Text style={styles.bold}>{t('brand.suffix')}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONT_FAMILIES.bold },
});
