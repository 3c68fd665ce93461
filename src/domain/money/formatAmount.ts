import { getCurrency } from './currency';
import { convertToMajorUnits } from './minorUnits';
import { convertDigitsToAscii } from './normalizeNumericText';
import { getCurrencyFormat, getDecimalSeparator } from './numberFormats';

/** The four parts, concatenated in this order, are the formatted amount. */
interface AmountParts {
  /** The currency symbol in locales that put it first. */
  prefix: string;
  integer: string;
  /** The decimal separator and the decimals. */
  fraction: string;
  /** The currency symbol in locales that put it last. */
  suffix: string;
}

export function formatAmount(amountMinor: number, currency: string, locale: string): string {
  return getCurrencyFormat(currency, locale).format(convertToMajorUnits(amountMinor, currency));
}

/** Splits the formatted text, because Hermes on iOS has no `Intl.NumberFormat#formatToParts`. */
export function formatAmountParts(
  amountMinor: number,
  currency: string,
  locale: string,
): AmountParts {
  const text = formatAmount(amountMinor, currency, locale);
  const asciiText = convertDigitsToAscii(text);
  const integerIndex = asciiText.search(/\d/);
  // A few locales, such as ff-Adlm, have digits that `convertDigitsToAscii` does not convert.
  if (integerIndex === -1) {
    return { prefix: '', integer: text, fraction: '', suffix: '' };
  }
  const suffixIndex = asciiText.search(/\D*$/);
  const { decimalCount } = getCurrency(currency);
  const fractionIndex = decimalCount === 0 ? suffixIndex : suffixIndex - decimalCount - 1;
  return {
    prefix: text.slice(0, integerIndex),
    integer: text.slice(integerIndex, fractionIndex),
    fraction: text.slice(fractionIndex, suffixIndex),
    suffix: text.slice(suffixIndex),
  };
}

/** Returns text for a price field that `parsePriceInput` reads back as `amountMinor`. */
export function formatPriceInput(amountMinor: number, currency: string, locale: string): string {
  return convertToMajorUnits(amountMinor, currency)
    .toFixed(getCurrency(currency).decimalCount)
    .replace('.', getDecimalSeparator(locale));
}
