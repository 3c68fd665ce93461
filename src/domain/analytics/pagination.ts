import type { DecidedHold } from '../hold/hold';
import { getPeriodStart, PERIODS_PER_RANGE, type PeriodOptions, type TimeRange } from './periods';

/** The `anchorMs` of each adjacent range that has something to show. */
export interface Pagination {
  earlierAnchorMs?: number;
  laterAnchorMs?: number;
}

export function getPagination(
  decidedHolds: DecidedHold[],
  range: TimeRange,
  options: PeriodOptions,
  nowMs: number,
): Pagination {
  // A decision is later than `nowMs` after the clock was set back, and must stay reachable.
  const latestMs = decidedHolds.reduce((timeMs, hold) => Math.max(timeMs, hold.decidedAt), nowMs);
  const laterRangeEndMs = getPeriodStart(range.endMs, PERIODS_PER_RANGE, options);
  const hasEarlierDecision = decidedHolds.some(hold => hold.decidedAt < range.startMs);
  return {
    earlierAnchorMs: hasEarlierDecision || nowMs < range.startMs ? range.startMs - 1 : undefined,
    laterAnchorMs: latestMs >= range.endMs ? Math.min(latestMs, laterRangeEndMs - 1) : undefined,
  };
}
