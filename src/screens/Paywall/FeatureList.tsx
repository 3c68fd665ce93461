import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';

const FEATURES = [
  { name: 'unlimited', icon: 'infinite-outline' },
  { name: 'cooldowns', icon: 'hourglass-outline' },
  { name: 'priceAlerts', icon: 'pricetag-outline' },
  { name: 'analytics', icon: 'stats-chart-outline' },
  { name: 'widget', icon: 'grid-outline' },
  { name: 'noAds', icon: 'eye-off-outline' },
] as const;

export function FeatureList(): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <View style={styles.list}>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <IconTile icon={icon} size={32} />
          <AppText style={styles.text}>{t(`features.${name}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingStart: 8, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
