import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoneySaved } from '../../components/MoneySaved';
import { StatusPill } from '../../components/StatusPill';
import { summarizeSavings } from '../../domain/hold/savings';
import { getMonthStart } from '../../domain/time/calendar';
import { useAppData } from '../../libs/hooks/useAppStore';
import { useClockValue } from '../../libs/hooks/useClockValue';
import { useFormatter } from '../../libs/hooks/useFormatter';

export function SavingsSummary(): ReactElement {
  const { t } = useTranslation('home');
  const { formatAmount } = useFormatter();
  const holds = useAppData(data => data.holds);
  const currency = useAppData(data => data.settings.currency);
  const monthStartMs = useClockValue(getMonthStart);

  const { totalMinor, monthMinor, otherTotals } = summarizeSavings(holds, currency, monthStartMs);

  return (
    <View style={styles.summary}>
      <MoneySaved amountMinor={totalMinor} currency={currency} otherTotals={otherTotals} />
      {monthMinor > 0 && (
        <StatusPill
          tone="success"
          label={t('thisMonth', { amount: formatAmount(monthMinor, currency) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 8, alignItems: 'center' },
});
