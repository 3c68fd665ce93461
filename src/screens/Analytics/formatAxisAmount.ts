import { convertToMajorUnits } from '../../domain/money/minorUnits';
import { convertDigitsToAscii } from '../../domain/money/normalizeNumericText';
import { getCurrencyFormat } from '../../domain/money/numberFormats';
import { i18n } from '../../libs/i18n/i18n';

const MAGNITUDES = [
  { name: 'trillion', divisor: 1e12 },
  { name: 'billion', divisor: 1e9 },
  { name: 'million', divisor: 1e6 },
  { name: 'thousand', divisor: 1e3 },
] as const;

/** Formats a round amount as `$400` or `$1.5M`. Hermes on iOS has no compact notation. */
export function formatAxisAmount(amountMinor: number, currency: string, locale: string): string {
  const amount = convertToMajorUnits(amountMinor, currency);
  const magnitude = MAGNITUDES.find(({ divisor }) => amount >= divisor);
  if (magnitude === undefined) {
    const decimalCount = Number.isInteger(amount) ? 0 : undefined;
    return getCurrencyFormat(currency, locale, decimalCount).format(amount);
  }
  const quotient = amount / magnitude.divisor;
  const decimalCount = Number.isInteger(quotient) ? 0 : 1;
  const text = getCurrencyFormat(currency, locale, decimalCount).format(quotient);
  const suffixIndex = convertDigitsToAscii(text).search(/\D*$/);
  const abbreviation = i18n.t(`analytics:chart.magnitudes.${magnitude.name}`);
  return text.slice(0, suffixIndex) + abbreviation + text.slice(suffixIndex);
}
