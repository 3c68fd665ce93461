import type { ReactElement } from 'react';
import { MoneySaved } from '../../components/MoneySaved';
import type { AppData } from '../../domain/appData';
import { summarizeSavings } from '../../domain/hold/savings';

interface ResultingTotalProps {
  label?: string;
  data: AppData;
}

export function ResultingTotal({ label, data }: ResultingTotalProps): ReactElement {
  const { currency } = data.settings;
  const { totalMinor, otherTotals } = summarizeSavings(data.holds, currency, Infinity);
  return (
    <MoneySaved
      label={label}
      amountMinor={totalMinor}
      currency={currency}
      otherTotals={otherTotals}
    />
  );
}
