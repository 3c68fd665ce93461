import { getCurrency } from '../money/currency';

/** Digits in groups of three after spaces or apostrophes, or digits joined by dots and commas. */
export const AMOUNT_PATTERN = /\d{1,3}(?:[ ']\d{3})+(?!\d)(?:[.,]\d+)?|\d+(?:[.,]\d+)*/;

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;
const INTEGER_AND_FRACTION = /^(.*)[.,](\d+)$/;

function hasThreeDecimals(candidateCurrencies: readonly string[]): boolean {
  return candidateCurrencies.some(code => getCurrency(code).decimalCount === 3);
}

function removeGroupSeparators(integer: string): string {
  return integer.replace(/[.,]/g, '').replace(/^0+(?=\d)/, '');
}

/**
 * Converts a match of `AMOUNT_PATTERN` to a decimal amount such as `"1299.00"`, without knowing the
 * locale. Returns null for misplaced separators, as in a date or a version number.
 */
export function parseAmountText(
  amountText: string,
  candidateCurrencies: readonly string[],
): string | null {
  const compactText = amountText.replace(/[ ']/g, '');
  const [, integer = compactText, fraction] = INTEGER_AND_FRACTION.exec(compactText) ?? [];
  const isPlainInteger = /^\d+$/.test(integer);
  const isThreeDecimalAmount = isPlainInteger && hasThreeDecimals(candidateCurrencies);
  if (fraction === undefined || (GROUPED_INTEGER.test(compactText) && !isThreeDecimalAmount)) {
    return removeGroupSeparators(compactText);
  }
  return isPlainInteger || GROUPED_INTEGER.test(integer)
    ? `${removeGroupSeparators(integer)}.${fraction}`
    : null;
}
