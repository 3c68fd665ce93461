import { getDayStart, getMonthStart } from '../time/calendar';
import { DAYS_PER_WEEK } from '../time/duration';

export const PERIOD_UNITS = ['week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export const PERIODS_PER_RANGE = 6;

/** `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface PeriodOptions {
  unit: PeriodUnit;
  /** 0 is Sunday, as in `Date#getDay`. */
  firstWeekday: number;
}

/** Returns the local start of the period that is `periodOffset` periods after `timeMs`. */
export function getPeriodStart(
  timeMs: number,
  periodOffset: number,
  { unit, firstWeekday }: PeriodOptions,
): number {
  if (unit === 'month') {
    return getMonthStart(timeMs, periodOffset);
  }
  return getDayStart(timeMs, periodOffset * DAYS_PER_WEEK - getWeekdayIndex(timeMs, firstWeekday));
}

/** Returns the index of the local day of `timeMs` in a week that starts on `firstWeekday`. */
export function getWeekdayIndex(timeMs: number, firstWeekday: number): number {
  return (new Date(timeMs).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the start of each day in the week that contains `timeMs`. */
export function listDaysOfWeek(timeMs: number, firstWeekday: number): number[] {
  const weekStartMs = getPeriodStart(timeMs, 0, { unit: 'week', firstWeekday });
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => getDayStart(weekStartMs, index));
}

/** Returns the range of `PERIODS_PER_RANGE` periods whose last period contains `anchorMs`. */
export function getRange(anchorMs: number, options: PeriodOptions): TimeRange {
  return {
    startMs: getPeriodStart(anchorMs, 1 - PERIODS_PER_RANGE, options),
    endMs: getPeriodStart(anchorMs, 1, options),
  };
}

export function listPeriods(range: TimeRange, options: PeriodOptions): TimeRange[] {
  return Array.from({ length: PERIODS_PER_RANGE }, (_, index) => ({
    startMs: getPeriodStart(range.startMs, index, options),
    endMs: getPeriodStart(range.startMs, index + 1, options),
  }));
}

export function isInRange(timeMs: number, range: TimeRange): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}
