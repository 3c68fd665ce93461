import { createFailure, createSuccess, type Result } from '../result';
import { getCurrency } from './currency';
import { getCurrenciesForSymbol } from './currencySymbols';
import { formatAmountParts } from './formatAmount';
import { convertToMinorUnits, getMaxAmountMinor } from './minorUnits';
import { normalizeNumericText } from './normalizeNumericText';
import { getGroupSeparator } from './numberFormats';

export type PriceInputError =
  | 'empty'
  | 'invalidFormat'
  | 'negative'
  | 'zero'
  | 'tooLarge'
  | 'tooManyDecimals'
  | 'ambiguousSeparator'
  | 'currencyMismatch';

export type PriceInputResult =
  { ok: true; amountMinor: number } | { ok: false; error: PriceInputError };

const MAX_INPUT_LENGTH = 64;

/** `3900.00` is a usual way to write JPY 3900, but further zeros (`25.0000`) are a mistyped group. */
const MAX_PADDED_DECIMAL_COUNT = 2;

/** A leading symbol, the number, an optional dash for "no cents" (`14,-`), a trailing symbol. */
const PRICE = /^([^\d.,]\D*)?([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,:][-–]{1,2}|[.,])?(\D*)$/;
const MINUS_SIGN = /[-−–]/;

/** The separator in `$.99` is decimal. In `Rs.99` and `S/.99` it is part of the symbol. */
const OMITTED_LEADING_ZERO = /[ $£¥€](?=[.,]\d)/;

/** Ungrouped digits, or Western or Indian groups that all use one separator. */
const INTEGER = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3})$/;

export function parsePriceInput(text: string, currency: string, locale: string): PriceInputResult {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') {
    return createFailure('empty');
  }
  const priceText = normalizedText.replace(OMITTED_LEADING_ZERO, symbol => `${symbol}0`);
  const match = priceText.length <= MAX_INPUT_LENGTH ? PRICE.exec(priceText) : null;
  if (match === null) {
    return createFailure('invalidFormat');
  }
  const [, prefix = '', numberText = '', suffix = ''] = match;
  const symbolError =
    findSymbolError(prefix, currency, locale) ?? findSymbolError(suffix, currency, locale);
  if (symbolError !== null) {
    return createFailure(symbolError);
  }
  const decimalAmount = parseDecimalAmount(numberText, currency, locale);
  if (!decimalAmount.ok) {
    return decimalAmount;
  }
  const amountMinor = convertToMinorUnits(decimalAmount.value, currency);
  if (amountMinor === 0) {
    return createFailure('zero');
  }
  return amountMinor > getMaxAmountMinor(currency)
    ? createFailure('tooLarge')
    : { ok: true, amountMinor };
}

function findSymbolError(text: string, currency: string, locale: string): PriceInputError | null {
  const symbol = text.trim();
  const { prefix, suffix } = formatAmountParts(0, currency, locale);
  if (symbol === '' || symbol === normalizeNumericText(prefix + suffix)) {
    return null;
  }
  if (MINUS_SIGN.test(symbol)) {
    return 'negative';
  }
  const candidateCurrencies = getCurrenciesForSymbol(symbol);
  if (candidateCurrencies.length === 0) {
    return 'invalidFormat';
  }
  return candidateCurrencies.includes(currency) ? null : 'currencyMismatch';
}

function parseDecimalAmount(
  numberText: string,
  currency: string,
  locale: string,
): Result<string, PriceInputError> {
  const { decimalCount } = getCurrency(currency);
  const [, head = '', separator, tail = ''] = /^(.*)([.,])(\d+)$/.exec(numberText) ?? [];
  // A separator that occurs twice groups digits.
  if (separator === undefined || head.includes(separator)) {
    return joinDecimalAmount(numberText, '', decimalCount);
  }
  const isAmbiguous = tail.length === 3 && decimalCount !== 3 && /^[1-9]\d*$/.test(head);
  if (!isAmbiguous) {
    return joinDecimalAmount(head, tail, decimalCount);
  }
  return decimalCount === 0 || separator === getGroupSeparator(locale)
    ? createSuccess(head + tail)
    : createFailure('ambiguousSeparator');
}

function joinDecimalAmount(
  integer: string,
  fraction: string,
  decimalCount: number,
): Result<string, PriceInputError> {
  if (!INTEGER.test(integer)) {
    return createFailure('invalidFormat');
  }
  const maxFractionLength = Math.max(decimalCount, MAX_PADDED_DECIMAL_COUNT);
  if (fraction.length > maxFractionLength || /[1-9]/.test(fraction.slice(decimalCount))) {
    return createFailure('tooManyDecimals');
  }
  return createSuccess(`${integer.replace(/\D/g, '')}.${fraction}`);
}
