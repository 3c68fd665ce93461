import type { DecidedHold } from '../hold/hold';
import { getPeriodStart, listPeriods, type PeriodOptions, type TimeRange } from './periods';
import { sumPrices } from '../hold/sumPrices';

export const SERIES_MODES = ['perPeriod', 'runningTotal'] as const;
export type SeriesMode = (typeof SERIES_MODES)[number];

export interface SeriesPoint extends TimeRange {
  amountMinor: number;
  /** The difference from the period before, which for the first point is outside the range. */
  changeMinor: number;
}

export type SavingsSeries = Record<SeriesMode, SeriesPoint[]>;

/** The running total includes the skips before `range`, so it ends at Money Saved. */
export function buildSavingsSeries(
  skippedHolds: DecidedHold[],
  range: TimeRange,
  options: PeriodOptions,
): SavingsSeries {
  const previousStartMs = getPeriodStart(range.startMs, -1, options);
  const recentHolds = skippedHolds.filter(hold => hold.decidedAt >= previousStartMs);
  let previousMinor = sumBetween(recentHolds, previousStartMs, range.startMs);
  let totalMinor = sumBetween(skippedHolds, -Infinity, range.startMs);

  const series: SavingsSeries = { perPeriod: [], runningTotal: [] };
  for (const period of listPeriods(range, options)) {
    const amountMinor = sumBetween(recentHolds, period.startMs, period.endMs);
    totalMinor += amountMinor;
    series.perPeriod.push({ ...period, amountMinor, changeMinor: amountMinor - previousMinor });
    series.runningTotal.push({ ...period, amountMinor: totalMinor, changeMinor: amountMinor });
    previousMinor = amountMinor;
  }
  return series;
}

function sumBetween(holds: DecidedHold[], startMs: number, endMs: number): number {
  return sumPrices(holds.filter(hold => hold.decidedAt >= startMs && hold.decidedAt < endMs));
}
