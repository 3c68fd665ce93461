import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { HistoryDay } from '../../domain/history/history';
import { sumSavingsByCurrency } from '../../domain/hold/savings';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { SPLIT_ROW_STYLE } from '../../libs/theme';

export function HistoryDayHeader({ day }: { day: HistoryDay }): ReactElement {
  const { formatAmount, formatDay } = useFormatter();
  const totals = sumSavingsByCurrency(day.holds).map(
    total => `+${formatAmount(total.amountMinor, total.currency)}`,
  );
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="textMuted" style={styles.text}>
        {formatDay(day.startMs)}
      </AppText>
      <AppText variant="footnote" weight="semibold" color="textMuted" isTabular style={styles.text}>
        {totals.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 16, paddingBottom: 4, ...SPLIT_ROW_STYLE },
  text: { flexShrink: 1 },
});
