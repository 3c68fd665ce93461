import type { Hold } from '../../domain/hold/hold';
import { formatAmount, formatPriceInput } from '../../domain/money/formatAmount';
import { convertToMinorUnits, getMaxAmountMinor } from '../../domain/money/minorUnits';
import { getNumberFormat } from '../../domain/money/numberFormats';
import type { PriceInputError } from '../../domain/money/parsePriceInput';
import { getLowerPrice } from '../../domain/priceCheck/priceCheckResult';
import { getDayStart } from '../../domain/time/calendar';
import { DAY_MS, DAYS_PER_WEEK } from '../../domain/time/duration';
import type { AppInfo } from '../../services/appInfo.service';
import { i18n } from '../i18n/i18n';

const NOON_HOUR = 12;
const EXAMPLE_AMOUNT = '1299';

/** Amounts and dates in the device's locale. */
export interface Formatter {
  locale: string;
  formatAmount(amountMinor: number, currency: string): string;
  formatAmountError(error: PriceInputError, currency: string): string;
  /** `Now listed at $80.00`, or null unless the last checked price is lower than the saved one. */
  formatLowerPrice(hold: Hold): string | null;
  /** `percent` runs from 0 to 100. */
  formatPercent(percent: number): string;
  formatDateTime(timeMs: number, options: Intl.DateTimeFormatOptions): string;
  /** `January 3`, with the year when it is not this year. */
  formatDate(timeMs: number): string;
  /** `Today`, `Yesterday` or `Wednesday, Jan 6`. */
  formatDay(timeMs: number): string;
  /** `today at 9:41 AM`, `on Tuesday at 9:41 AM` or `on February 8 at 9:41 AM`. */
  formatDeadline(timeMs: number): string;
}

export function createFormatter(
  { locale, uses24HourClock }: AppInfo,
  todayStartMs: number,
): Formatter {
  const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

  function formatDateTime(timeMs: number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const allOptions = { hourCycle: uses24HourClock ? 'h23' : 'h12', ...options } as const;
    const format = dateTimeFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, allOptions);
    dateTimeFormats.set(cacheKey, format);
    // After a change of time zone, Hermes keeps the old one for `Date` but not for `Intl`. A date
    // is formatted at noon, where both agree on the day.
    return format.format(options.hour ? timeMs : new Date(timeMs).setHours(NOON_HOUR));
  }

  // Rounding absorbs the hour that a daylight saving change adds or removes.
  const getDayOffset = (timeMs: number): number =>
    Math.round((getDayStart(timeMs) - todayStartMs) / DAY_MS);

  const getYearOptions = (timeMs: number): Intl.DateTimeFormatOptions =>
    new Date(timeMs).getFullYear() === new Date(todayStartMs).getFullYear()
      ? {}
      : { year: 'numeric' };

  // A no-break space keeps "PM" on the line of its time.
  const formatTime = (timeMs: number): string =>
    formatDateTime(timeMs, { hour: 'numeric', minute: '2-digit' }).replace(/\s/g, '\u00a0');

  const formatDate = (timeMs: number): string =>
    formatDateTime(timeMs, { month: 'long', day: 'numeric', ...getYearOptions(timeMs) });

  return {
    locale,
    formatDateTime,
    formatDate,
    formatAmount: (amountMinor, currency) => formatAmount(amountMinor, currency, locale),
    formatPercent: percent => getNumberFormat(locale, { style: 'percent' }).format(percent / 100),

    formatAmountError: (error, currency) =>
      i18n.t(`amountErrors.${error}`, {
        currency,
        example: formatPriceInput(convertToMinorUnits(EXAMPLE_AMOUNT, currency), currency, locale),
        max: formatAmount(getMaxAmountMinor(currency), currency, locale),
      }),

    formatLowerPrice(hold) {
      const price = getLowerPrice(hold);
      return price === null
        ? null
        : i18n.t('priceNow', { price: formatAmount(price, hold.currency, locale) });
    },

    formatDay(timeMs) {
      const dayOffset = getDayOffset(timeMs);
      if (dayOffset === 0 || dayOffset === -1) {
        return i18n.t(dayOffset === 0 ? 'time.today' : 'time.yesterday');
      }
      const options = { weekday: 'long', month: 'short', day: 'numeric' } as const;
      return formatDateTime(timeMs, { ...options, ...getYearOptions(timeMs) });
    },

    formatDeadline(timeMs) {
      const time = formatTime(timeMs);
      const dayOffset = getDayOffset(timeMs);
      if (dayOffset === 0 || dayOffset === 1) {
        return i18n.t(dayOffset === 0 ? 'time.todayAt' : 'time.tomorrowAt', { time });
      }
      const isThisWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
      const day = isThisWeek ? formatDateTime(timeMs, { weekday: 'long' }) : formatDate(timeMs);
      return i18n.t('time.onDayAt', { day, time });
    },
  };
}
