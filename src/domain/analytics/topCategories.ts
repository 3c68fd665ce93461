import { getAnalyticsCategory, type AnalyticsCategory } from '../hold/analyticsCategory';
import type { Hold } from '../hold/hold';
import type { HoldTotal } from './decisionSummary';

const TOP_CATEGORY_COUNT = 5;

export interface CategoryTotal extends HoldTotal {
  category: AnalyticsCategory;
}

/** Ranks by amount, then by the number of skips. */
export function listTopCategories(skippedHolds: Hold[]): CategoryTotal[] {
  const totals = new Map<AnalyticsCategory, CategoryTotal>();
  for (const hold of skippedHolds) {
    const category = getAnalyticsCategory(hold);
    const total = totals.get(category) ?? { category, holdCount: 0, amountMinor: 0 };
    total.holdCount += 1;
    total.amountMinor += hold.price;
    totals.set(category, total);
  }
  return [...totals.values()]
    .sort(
      (first, second) =>
        second.amountMinor - first.amountMinor || second.holdCount - first.holdCount,
    )
    .slice(0, TOP_CATEGORY_COUNT);
}
