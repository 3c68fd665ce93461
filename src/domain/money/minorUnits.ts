import { getCurrency } from './currency';

const MAX_AMOUNT = '9999999.99';
const MAX_WHOLE_UNIT_AMOUNT = '999999999';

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
  const hasDecimals = getCurrency(currency).decimalCount > 0;
  return convertToMinorUnits(hasDecimals ? MAX_AMOUNT : MAX_WHOLE_UNIT_AMOUNT, currency);
}
