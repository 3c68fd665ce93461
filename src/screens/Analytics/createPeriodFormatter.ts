import { isInRange, type PeriodUnit, type TimeRange } from '../../domain/analytics/periods';
import type { SeriesMode, SeriesPoint } from '../../domain/analytics/savingsSeries';
import type { Formatter } from '../../libs/format/createFormatter';
import { i18n } from '../../libs/i18n/i18n';

const t = i18n.getFixedT(null, 'analytics');

const DAY_OPTIONS = { month: 'short', day: 'numeric' } as const;
const SHORT_DATE_OPTIONS: Record<PeriodUnit, Intl.DateTimeFormatOptions> = {
  week: DAY_OPTIONS,
  month: { month: 'short' },
};

export interface PeriodFormatter {
  /** `Jan` or `Jan 3`. */
  formatAxisLabel(period: TimeRange): string;
  /** `Aug 2026 – Jan 2027` or `Nov 29 – Jan 9`. */
  formatRange(range: TimeRange): string;
  /** `Saved in January` or `Total by Dec 31, 2026`. */
  formatHeadline(period: TimeRange, mode: SeriesMode): string;
  /** `+$158.00 vs December` or `Same as last week`. */
  formatChange(point: SeriesPoint, currency: string): string;
}

export function createPeriodFormatter(
  formatter: Formatter,
  unit: PeriodUnit,
  nowMs: number,
): PeriodFormatter {
  // Periods are Gregorian, also in a locale whose default calendar has other months.
  const formatDateTime = (timeMs: number, options: Intl.DateTimeFormatOptions): string =>
    formatter.formatDateTime(timeMs, { ...options, calendar: 'gregory' });

  const getYearOption = (timeMs: number): 'numeric' | undefined =>
    new Date(timeMs).getFullYear() === new Date(nowMs).getFullYear() ? undefined : 'numeric';

  function formatRange({ startMs, endMs }: TimeRange): string {
    const year = unit === 'month' ? 'numeric' : undefined;
    const options = SHORT_DATE_OPTIONS[unit];
    return t('dateRange', {
      start: formatDateTime(startMs, { ...options, year }),
      end: formatDateTime(endMs - 1, { ...options, year: year ?? getYearOption(endMs - 1) }),
    });
  }

  function formatPreviousPeriod(period: TimeRange): string {
    if (unit === 'month') {
      return formatDateTime(period.startMs - 1, { month: 'long' });
    }
    return t(isInRange(nowMs, period) ? 'change.lastWeek' : 'change.previousWeek');
  }

  return {
    formatRange,
    formatAxisLabel: period => formatDateTime(period.startMs, SHORT_DATE_OPTIONS[unit]),

    formatHeadline(period, mode) {
      const isCurrent = isInRange(nowMs, period);
      if (mode === 'runningTotal') {
        const lastMs = period.endMs - 1;
        const date = formatDateTime(lastMs, { ...DAY_OPTIONS, year: getYearOption(lastMs) });
        return isCurrent ? t('headline.currentTotal') : t('headline.total', { date });
      }
      if (unit === 'month') {
        const options = { month: 'long', year: getYearOption(period.startMs) } as const;
        return t('headline.month', { period: formatDateTime(period.startMs, options) });
      }
      return isCurrent
        ? t('headline.currentWeek')
        : t('headline.week', { period: formatRange(period) });
    },

    formatChange(point, currency) {
      const period = formatPreviousPeriod(point);
      if (point.changeMinor === 0) {
        return t('change.same', { period });
      }
      const amount = formatter.formatAmount(Math.abs(point.changeMinor), currency);
      return t(point.changeMinor > 0 ? 'change.higher' : 'change.lower', { amount, period });
    },
  };
}
