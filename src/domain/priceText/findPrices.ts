import { findSymbolAfter, findSymbolBefore, type CurrencySymbol } from './findCurrencySymbol';
import { AMOUNT_PATTERN, parseAmountText } from './parseAmountText';

export interface ParsedPrice {
  decimalAmount: string;
  /** Empty without a symbol, and more than one code for an ambiguous symbol such as `$`. */
  candidateCurrencies: string[];
}

export interface PriceMatch extends ParsedPrice {
  startIndex: number;
  endIndex: number;
}

/** Symbols and ISO codes that are also words, units or model names: "TOP 100", "6 ft", "EOS R5". */
const WORD_LIKE_SYMBOL =
  /^(?:r|rm|rp|rs|ft|fr|tl|s\/|all|amd|bam|bob|cop|cup|dop|gel|mad|mop|pen|sos|top|try)$/i;
const PRICE_FORMATTED_AMOUNT = /[., ']\d{2,3}$/;
const LEADING_AMOUNT = new RegExp(`^ ?(?:${AMOUNT_PATTERN.source})`);
const MAX_AMOUNT_LENGTH = 24;

function isCurrencyUse(symbol: CurrencySymbol, amountText: string, text: string): boolean {
  const isWholeText = symbol.length + amountText.length === text.length;
  const isLowercase = symbol.text === symbol.text.toLowerCase();
  return (
    !WORD_LIKE_SYMBOL.test(symbol.text) ||
    (!isLowercase && (isWholeText || PRICE_FORMATTED_AMOUNT.test(amountText)))
  );
}

/** In "Pack of 2 $19.99" the symbol belongs to the next amount; in "259 € 299 €" it does not. */
function isPrefixOfNextAmount(text: string, symbolEndIndex: number): boolean {
  const followingText = text.slice(symbolEndIndex, symbolEndIndex + MAX_AMOUNT_LENGTH);
  const nextAmount = LEADING_AMOUNT.exec(followingText)?.[0];
  return (
    nextAmount !== undefined && findSymbolAfter(text, symbolEndIndex + nextAmount.length) === null
  );
}

function findOwnSuffix(text: string, amountText: string, endIndex: number): CurrencySymbol | null {
  const suffix = findSymbolAfter(text, endIndex);
  if (suffix === null || !isCurrencyUse(suffix, amountText, text)) {
    return null;
  }
  const isOwnSuffix =
    PRICE_FORMATTED_AMOUNT.test(amountText) ||
    !isPrefixOfNextAmount(text, endIndex + suffix.length);
  return isOwnSuffix ? suffix : null;
}

function matchPrice(text: string, amount: RegExpMatchArray, minIndex: number): PriceMatch | null {
  const { 0: amountText, index: startIndex = 0 } = amount;
  const endIndex = startIndex + amountText.length;
  const symbolBefore = findSymbolBefore(text, startIndex, minIndex);
  const prefix =
    symbolBefore && isCurrencyUse(symbolBefore, amountText, text) ? symbolBefore : null;
  const symbolAfter = findOwnSuffix(text, amountText, endIndex);
  // After a prefix, only a code that narrows it is a suffix, as in "$29.95 AUD".
  const suffix =
    !prefix || prefix.currencies.includes(symbolAfter?.text ?? '') ? symbolAfter : null;
  const candidateCurrencies = (suffix ?? prefix)?.currencies;
  const decimalAmount = candidateCurrencies && parseAmountText(amountText, candidateCurrencies);
  if (!decimalAmount) {
    return null;
  }
  return {
    decimalAmount,
    candidateCurrencies,
    startIndex: startIndex - (prefix?.length ?? 0),
    endIndex: endIndex + (suffix?.length ?? 0),
  };
}

/** Finds every amount beside a currency symbol. `text` is a result of `normalizeNumericText`. */
export function findPrices(text: string): PriceMatch[] {
  const prices: PriceMatch[] = [];
  for (const amount of text.matchAll(new RegExp(AMOUNT_PATTERN, 'g'))) {
    const price = matchPrice(text, amount, prices.at(-1)?.endIndex ?? 0);
    if (price !== null) {
      prices.push(price);
    }
  }
  return prices;
}
