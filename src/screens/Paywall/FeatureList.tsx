import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeatureRow } from '../../components/FeatureRow';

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
        <FeatureRow key={name} icon={icon} label={t(`features.${name}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingStart: 8, gap: 6 },
});
