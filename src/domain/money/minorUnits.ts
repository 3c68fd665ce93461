import { getCurrency } from './currency';

/** 9,999,999.99, which is 999,999,999 in a currency without decimals. */
const MAX_AMOUNT_MINOR = 999_999_999;
const MAX_THREE_DECIMAL_AMOUNT_MINOR = 9_999_999_990;

/** Converts a string such as `"34.995"` to minor units, rounding half up without floating point. */
export function convertToMinorUnits(decimalAmount: string, currency: string): number {
  const { decimalCount } = getCurrency(currency);
  const [integer = '', fraction = ''] = decimalAmount.split('.');
  const paddedFraction = fraction.padEnd(decimalCount + 1, '0');
  const truncatedAmount = Number(integer + paddedFraction.slice(0, decimalCount));
  return paddedFraction.charAt(decimalCount) >= '5' ? truncatedAmount + 1 : truncatedAmount;
}

export function convertToMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getCurrency(currency).decimalCount;
}

export function getMaxAmountMinor(currency: string): number {
  return getCurrency(currency).decimalCount === 3
    ? MAX_THREE_DECIMAL_AMOUNT_MINOR
    : MAX_AMOUNT_MINOR;
}

export function isValidAmount(amountMinor: number, currency: string): boolean {
  return amountMinor > 0 && amountMinor <= getMaxAmountMinor(currency);
}
