import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Money } from '../domain/money/currency';
import { useFormatter } from '../libs/hooks/useFormatter';
import { AppText } from './AppText';
import { LargeAmount } from './LargeAmount';

interface MoneySavedProps extends Money {
  /** The default is "Money Saved". */
  label?: string;
  displayedAmountMinor?: number;
  /** Savings in other currencies. */
  otherTotals?: Money[];
}

export function MoneySaved({
  label,
  otherTotals = [],
  ...amountProps
}: MoneySavedProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const labelText = label ?? t('moneySaved');
  const otherAmounts = otherTotals.map(total => formatAmount(total.amountMinor, total.currency));
  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="label" color="textMuted" isCentered>
        {labelText}
      </AppText>
      <LargeAmount label={labelText} {...amountProps} />
      {otherAmounts.length > 0 && (
        <AppText variant="caption" color="textMuted" isCentered style={styles.otherAmounts}>
          {t('otherSavings', { amounts: otherAmounts.join(' · ') })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  otherAmounts: { marginBottom: 8 },
});
