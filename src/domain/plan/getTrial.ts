import moment from 'moment';

export interface Trial {
  unit: 'days' | 'months';
  unitCount: number;
  /** When the first payment is due, in epoch milliseconds. */
  endsAt: number;
}

/**
 * Returns the trial that starts at `startMs`, or null unless `isoPeriod` is an ISO 8601 period of at
 * least one day. Weeks count as days, because the stores report one week as `P1W` or as `P7D`.
 */
export function getTrial(isoPeriod: string | null, startMs: number): Trial | null {
  const duration = moment.duration(isoPeriod);
  const end = moment(startMs).add(duration);
  const dayCount = end.diff(startMs, 'days');
  if (dayCount < 1) {
    return null;
  }
  const monthCount = duration.asMonths();
  return Number.isInteger(monthCount)
    ? { unit: 'months', unitCount: monthCount, endsAt: end.valueOf() }
    : { unit: 'days', unitCount: dayCount, endsAt: end.valueOf() };
}
