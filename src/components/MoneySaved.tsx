import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Money } from '../domain/money/currency';
import { AppText } from './AppText';
import { LargeAmount } from './LargeAmount';

interface MoneySavedProps extends Money {
  displayedAmountMinor?: number;
}

export function MoneySaved(props: MoneySavedProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="label" color="textMuted">
        {t('moneySaved')}
      </AppText>
      <LargeAmount label={t('moneySaved')} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
