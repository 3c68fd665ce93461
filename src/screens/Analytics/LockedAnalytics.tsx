import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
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
          <FeatureRow key={name} icon={icon} label={t(`locked.features.${name}`)} />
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
});
