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

type PriceInputResult = { ok: true; amountMinor: number } | { ok: false; error: PriceInputError };

const MAX_INPUT_LENGTH = 64;

/** `3900.00` is a usual way to write JPY 3900, but further zeros (`25.0000`) are a mistyped group. */
const MAX_PADDED_DECIMAL_COUNT = 2;

/** A leading symbol, the number, a dash for "no cents" (`14,-`, `14/-`), a trailing symbol. */
const PRICE = /^([^\d.,]\D*)?([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,:/][-–—]{1,2}|[.,])?(\D*)$/;
const MINUS_SIGN = /[-−–]/;

/** The separator in `$.99` is decimal. In `Rs.99` and `S/.99` it is part of the symbol. */
const OMITTED_LEADING_ZERO = /[ $£¥€](?=[.,]\d)/;

/** In `1.299,-` the comma is the decimal separator, so the dot groups in every locale. */
const DASH_AFTER_GROUP = /(\.\d{3}),[-–—]{1,2}/;
const EURO_SIGN_AS_SEPARATOR = /(\d)€(\d{2})$/;
/** German and Japanese shops mark a price that includes tax. */
const TAX_MARKER = / ?(?:\*|\(?税込み?\)?)$/;
/** Splits `USD $` and `€ EUR`. The capture group keeps the code in the result. */
const ISO_CODE = /\b([a-z]{3})\b/i;

/** Ungrouped digits, or Western or Indian groups that all use one separator. */
const INTEGER = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3})$/;

export function parsePriceInput(text: string, currency: string, locale: string): PriceInputResult {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') {
    return createFailure('empty');
  }
  const priceText = normalizeShopNotation(normalizedText);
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

function normalizeShopNotation(text: string): string {
  return text
    .replace(TAX_MARKER, '')
    .replace(OMITTED_LEADING_ZERO, symbol => `${symbol}0`)
    .replace(DASH_AFTER_GROUP, '$1,00')
    .replace(EURO_SIGN_AS_SEPARATOR, '$1,$2€');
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
  const isSingleSymbol = getCurrenciesForSymbol(symbol).length > 0;
  const symbols = isSingleSymbol ? [symbol] : symbol.split(ISO_CODE).filter(Boolean);
  const candidateLists = symbols.map(getCurrenciesForSymbol);
  if (candidateLists.some(candidates => candidates.length === 0)) {
    return 'invalidFormat';
  }
  return candidateLists.every(candidates => candidates.includes(currency))
    ? null
    : 'currencyMismatch';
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
