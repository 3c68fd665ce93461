import { getWeekStartByLocale } from 'weekstart';
import type { DecidedHold, Hold } from '../hold/hold';
import { isDecidedHold, isSkippedHold } from '../hold/holdStatus';
import { buildCaptureHistogram, type CaptureHistogram } from './captureHistogram';
import { findLargestSkip, summarizeDecisions, type DecisionSummary } from './decisionSummary';
import { getPagination, type Pagination } from './pagination';
import {
  getRange,
  isInRange,
  type PeriodOptions,
  type PeriodUnit,
  type TimeRange,
} from './periods';
import { buildSavingsSeries, type SavingsSeries } from './savingsSeries';
import { listTopCategories, type CategoryTotal } from './topCategories';

interface AnalyticsQuery {
  unit: PeriodUnit;
  /** When it has no decision, the currency with the most decisions is used. */
  preferredCurrency: string;
  /** Sets the first day of the week. */
  locale: string;
  nowMs: number;
  /** A time in the last period of the range. The default is `nowMs`. */
  anchorMs?: number;
}

/** Every figure is for `range` and `currency`. */
export interface Analytics extends PeriodOptions, Pagination {
  currency: string;
  /** Every currency that has a decision, in alphabetical order. */
  currencies: string[];
  range: TimeRange;
  series: SavingsSeries;
  decisions: DecisionSummary;
  topCategories: CategoryTotal[];
  largestSkip: DecidedHold | null;
  captureHistogram: CaptureHistogram;
}

/** Computes everything on the Analytics screen. Returns null until the first decision. */
export function computeAnalytics(allHolds: Hold[], query: AnalyticsQuery): Analytics | null {
  const { unit, preferredCurrency, locale, nowMs, anchorMs = nowMs } = query;
  const currencies = rankCurrencies(allHolds.filter(isDecidedHold));
  const currency = currencies.includes(preferredCurrency) ? preferredCurrency : currencies[0];
  if (currency === undefined) {
    return null;
  }

  const options = { unit, firstWeekday: getWeekStartByLocale(locale) };
  const range = getRange(anchorMs, options);
  const holds = allHolds.filter(hold => hold.currency === currency);
  const decidedHolds = holds.filter(isDecidedHold);
  const decidedInRange = decidedHolds.filter(hold => isInRange(hold.decidedAt, range));
  const skippedInRange = decidedInRange.filter(isSkippedHold);
  return {
    ...options,
    ...getPagination(decidedHolds, range, options, nowMs),
    currency,
    currencies: [...currencies].sort(),
    range,
    series: buildSavingsSeries(decidedHolds.filter(isSkippedHold), range, options),
    decisions: summarizeDecisions(decidedInRange),
    topCategories: listTopCategories(skippedInRange),
    largestSkip: findLargestSkip(skippedInRange),
    captureHistogram: buildCaptureHistogram(holds, range, options.firstWeekday),
  };
}

/** Returns the currencies of `holds`, most frequent first. */
function rankCurrencies(holds: Hold[]): string[] {
  const holdCounts: Record<string, number> = {};
  for (const { currency } of holds) {
    holdCounts[currency] = (holdCounts[currency] ?? 0) + 1;
  }
  return Object.entries(holdCounts)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([currency]) => currency);
}
