import type { DecidedHold, Decision } from '../hold/hold';
import { isSkippedHold } from '../hold/holdStatus';
import { sumPrices } from '../hold/sumPrices';

export interface HoldTotal {
  holdCount: number;
  amountMinor: number;
}

export interface DecisionSummary extends Record<Decision, HoldTotal> {
  /** Null without a decision. */
  skipPercent: number | null;
  /** Null without a skip. */
  averageSkipMinor: number | null;
}

export function summarizeDecisions(decidedHolds: DecidedHold[]): DecisionSummary {
  const skipped = getHoldTotal(decidedHolds.filter(isSkippedHold));
  const bought = getHoldTotal(decidedHolds.filter(hold => hold.status === 'bought'));
  return {
    skipped,
    bought,
    skipPercent: getSkipPercent(skipped.holdCount, decidedHolds.length),
    averageSkipMinor:
      skipped.holdCount === 0 ? null : Math.round(skipped.amountMinor / skipped.holdCount),
  };
}

/** Of skips with the same price, returns the latest. */
export function findLargestSkip(skippedHolds: DecidedHold[]): DecidedHold | null {
  return skippedHolds.reduce<DecidedHold | null>((largest, hold) => {
    const isLarger =
      largest === null ||
      hold.price > largest.price ||
      (hold.price === largest.price && hold.decidedAt > largest.decidedAt);
    return isLarger ? hold : largest;
  }, null);
}

function getHoldTotal(holds: DecidedHold[]): HoldTotal {
  return { holdCount: holds.length, amountMinor: sumPrices(holds) };
}

/** Rounding never gives 0 when something was skipped, or 100 when something was bought. */
function getSkipPercent(skipCount: number, decisionCount: number): number | null {
  if (decisionCount === 0) {
    return null;
  }
  const percent = Math.round((100 * skipCount) / decisionCount);
  const isMixed = skipCount > 0 && skipCount < decisionCount;
  return isMixed ? Math.min(Math.max(percent, 1), 99) : percent;
}
