import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LargeAmount } from '../../components/LargeAmount';
import type { AppData } from '../../domain/appData';
import { summarizeSavings } from '../../domain/hold/savings';
import { useFormatter } from '../../libs/hooks/useFormatter';

interface ResultingTotalProps {
  label: string;
  data: AppData;
}

export function ResultingTotal({ label, data }: ResultingTotalProps): ReactElement {
  const { t } = useTranslation('home');
  const { formatAmount } = useFormatter();
  const { currency } = data.settings;
  const { totalMinor, otherTotals } = summarizeSavings(data.holds, currency, Infinity);
  const otherAmounts = otherTotals.map(total => formatAmount(total.amountMinor, total.currency));
  return (
    <View style={styles.total}>
      <AppText aria-hidden variant="label" color="textMuted" isCentered>
        {label}
      </AppText>
      <LargeAmount label={label} amountMinor={totalMinor} currency={currency} />
      {otherAmounts.length > 0 && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('otherCurrencies', { amounts: otherAmounts.join(' · ') })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center' },
});
