import { getCurrency } from './currency';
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

export function getGroupSeparator(locale: string): string {
  return normalizeNumericText(getNumberFormat(locale).format(10_000)).replace(/\d/g, '');
}
