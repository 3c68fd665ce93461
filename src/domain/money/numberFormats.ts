import { FALLBACK_CURRENCY, getCurrency } from './currency';
import { normalizeNumericText } from './normalizeNumericText';

// Constructing an Intl formatter crosses into native code on Hermes, so each one is cached.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function getNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions = {},
): Intl.NumberFormat {
  const cacheKey = locale + JSON.stringify(options);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

export function getCurrencyFormat(
  currency: string,
  locale: string,
  decimalCount: number = getCurrency(currency).decimalCount,
): Intl.NumberFormat {
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

export function getDecimalSeparator(locale: string): string {
  return getNumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

/** Reads a currency format, because de-AT groups amounts with a dot and other numbers with a space. */
export function getGroupSeparator(locale: string): string {
  const text = normalizeNumericText(getCurrencyFormat(FALLBACK_CURRENCY, locale, 0).format(10_000));
  return /\d(\D)\d/.exec(text)?.[1] ?? '';
}
