import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { usePaywall } from '../../libs/hooks/usePaywall';
import { ExampleChart } from './ExampleChart';

const FEATURES = [
  { name: 'chart', icon: 'trending-up-outline' },
  { name: 'decisions', icon: 'pie-chart-outline' },
  { name: 'categories', icon: 'pricetags-outline' },
  { name: 'captures', icon: 'moon-outline' },
] as const;

export function LockedAnalytics(): ReactElement {
  const { t } = useTranslation('analytics');
  const openPaywall = usePaywall();
  return (
    <>
      <ScreenBody contentContainerStyle={styles.body}>
        <ExampleChart />
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('locked.title')}
        </AppText>
        {FEATURES.map(({ name, icon }) => (
          <View key={name} style={styles.feature}>
            <IconTile icon={icon} />
            <AppText style={styles.featureText}>{t(`locked.features.${name}`)}</AppText>
          </View>
        ))}
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('locked.unlock')} onPress={() => openPaywall('analytics')} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 8, justifyContent: 'center', gap: 10 },
  title: { marginTop: 12, marginBottom: 4 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  featureText: { flex: 1 },
});
