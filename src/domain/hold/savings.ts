import type { Money } from '../money/currency';
import type { Hold } from './hold';
import { isSkippedHold } from './holdStatus';

interface SavingsOverview {
  totalMinor: number;
  monthMinor: number;
  otherTotals: Money[];
}

/** Sums the holds skipped since `sinceMs` per currency. Currencies are never converted. */
export function sumSavingsByCurrency(holds: Hold[], sinceMs: number = -Infinity): Money[] {
  const totals: Record<string, number> = {};
  for (const hold of holds) {
    if (isSkippedHold(hold) && hold.decidedAt >= sinceMs) {
      totals[hold.currency] = (totals[hold.currency] ?? 0) + hold.price;
    }
  }
  return Object.entries(totals).map(([currency, amountMinor]) => ({ currency, amountMinor }));
}

export function sumSavings(holds: Hold[], currency: string, sinceMs?: number): number {
  const totals = sumSavingsByCurrency(holds, sinceMs);
  return totals.find(total => total.currency === currency)?.amountMinor ?? 0;
}

export function summarizeSavings(
  holds: Hold[],
  currency: string,
  monthStartMs: number,
): SavingsOverview {
  return {
    totalMinor: sumSavings(holds, currency),
    monthMinor: sumSavings(holds, currency, monthStartMs),
    otherTotals: sumSavingsByCurrency(holds).filter(total => total.currency !== currency),
  };
}
