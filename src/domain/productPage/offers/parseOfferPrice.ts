import { getCurrency } from '../../money/currency';
import { getCurrenciesForSymbol } from '../../money/currencySymbols';
import { parsePriceText } from '../../priceText/parsePriceText';
import { readString } from '../document/json';
import { decodeText } from '../document/queryDocument';
import type { PriceCandidate } from './offer';

const DECIMAL_NUMBER = /^(?:0|[1-9]\d*)(?:\.\d+)?$/;
/** Structured data defines the dot as decimal, but some shops write 1299 as "1.299". */
const DOT_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;
const SINGLE_AMOUNT = /^[^\d-]{0,4}\d[\d.,' ]*\D{0,5}$/;
const MAX_AMOUNT = 1e12;

function parseAmount(amount: unknown, currencies: string[]): PriceCandidate | null {
  const text = decodeText(readString(amount) ?? '');
  const decimalCount = currencies[0] === undefined ? 2 : getCurrency(currencies[0]).decimalCount;
  const canBeGrouped = typeof amount !== 'number' && DOT_BEFORE_THREE_DIGITS.test(text);
  if (DECIMAL_NUMBER.test(text) && !(canBeGrouped && decimalCount === 0)) {
    const confidence = canBeGrouped && decimalCount !== 3 ? 'low' : 'high';
    return { decimalAmount: text, candidateCurrencies: currencies, confidence };
  }
  const price = text.startsWith('-') ? null : parsePriceText(text);
  const isSingleAmount = SINGLE_AMOUNT.test(text);
  if (price === null || (!isSingleAmount && price.candidateCurrencies.length === 0)) {
    return null;
  }
  return {
    decimalAmount: price.decimalAmount,
    candidateCurrencies: currencies.length > 0 ? currencies : price.candidateCurrencies,
    confidence: isSingleAmount ? 'high' : 'low',
  };
}

/** Parses the amount and currency fields of structured data. Zero is no price. */
export function parseOfferPrice(amount: unknown, currency: unknown): PriceCandidate | null {
  const price = parseAmount(amount, getCurrenciesForSymbol(readString(currency) ?? ''));
  const value = Number(price?.decimalAmount);
  return value > 0 && value < MAX_AMOUNT ? price : null;
}
