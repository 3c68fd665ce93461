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

/** Symbols that are also units or model names, as in "6 Ft" and "EOS R5". */
const UNIT_LIKE_SYMBOL = /^(?:r|rm|rp|rs|ft|fr|tl|s\/)$/i;
/** ISO codes that are also words, as in "TOP 100". */
const WORD_LIKE_CODE = /^(?:all|amd|bam|bob|cop|cup|dop|gel|mad|mop|pen|php|sos|top|try)$/i;
const PRICE_FORMATTED_AMOUNT = /[., ']\d{2,3}$/;
const LEADING_AMOUNT = new RegExp(`^ ?(?:${AMOUNT_PATTERN.source})`);
const AMOUNTS = new RegExp(AMOUNT_PATTERN, 'g');
const LINES_WITH_DIGITS = /^[^\d\n]*\d.*/gm;
const MAX_AMOUNT_LENGTH = 24;
/** French shops write 35.99 as "35€99". */
const EURO_SIGN_FRACTION = /^€(\d{2})(?![\d%€]|[.,]\d)/;

function isCurrencyUse(symbol: CurrencySymbol, amountText: string, line: string): boolean {
  const isUnitLike = UNIT_LIKE_SYMBOL.test(symbol.text);
  if (!isUnitLike && !WORD_LIKE_CODE.test(symbol.text)) {
    return true;
  }
  const isWholeLine = symbol.length + amountText.length === line.length;
  const isLowercase = symbol.text === symbol.text.toLowerCase();
  return !isLowercase && (PRICE_FORMATTED_AMOUNT.test(amountText) || (isUnitLike && isWholeLine));
}

/** In "Pack of 2 $19.99" the symbol belongs to the next amount; in "259 € 299 €" it does not. */
function isPrefixOfNextAmount(line: string, symbolEndIndex: number): boolean {
  const followingText = line.slice(symbolEndIndex, symbolEndIndex + MAX_AMOUNT_LENGTH);
  const nextAmount = LEADING_AMOUNT.exec(followingText)?.[0];
  return (
    nextAmount !== undefined && findSymbolAfter(line, symbolEndIndex + nextAmount.length) === null
  );
}

function findOwnSuffix(line: string, amountText: string, endIndex: number): CurrencySymbol | null {
  const suffix = findSymbolAfter(line, endIndex);
  if (suffix === null || !isCurrencyUse(suffix, amountText, line)) {
    return null;
  }
  const isOwnSuffix =
    PRICE_FORMATTED_AMOUNT.test(amountText) ||
    !isPrefixOfNextAmount(line, endIndex + suffix.length);
  return isOwnSuffix ? suffix : null;
}

function matchPrice(line: string, amount: RegExpMatchArray, minIndex: number): PriceMatch | null {
  const { 0: amountText, index: startIndex = 0 } = amount;
  const endIndex = startIndex + amountText.length;
  const symbolBefore = findSymbolBefore(line, startIndex, minIndex);
  const prefix =
    symbolBefore && isCurrencyUse(symbolBefore, amountText, line) ? symbolBefore : null;
  const euroFraction = EURO_SIGN_FRACTION.exec(line.slice(endIndex, endIndex + MAX_AMOUNT_LENGTH));
  if (euroFraction !== null && prefix === null && /^\d+$/.test(amountText)) {
    return {
      decimalAmount: `${amountText}.${euroFraction[1]}`,
      candidateCurrencies: ['EUR'],
      startIndex,
      endIndex: endIndex + euroFraction[0].length,
    };
  }
  const symbolAfter = findOwnSuffix(line, amountText, endIndex);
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

function findLinePrices(line: string): PriceMatch[] {
  const prices: PriceMatch[] = [];
  for (const amount of line.matchAll(AMOUNTS)) {
    const price = matchPrice(line, amount, prices.at(-1)?.endIndex ?? 0);
    if (price !== null) {
      prices.push(price);
    }
  }
  return prices;
}

/** Finds every amount beside a currency symbol. Each line is a result of `normalizeNumericText`. */
export function findPrices(text: string): PriceMatch[] {
  return [...text.matchAll(LINES_WITH_DIGITS)].flatMap(({ 0: line, index: lineIndex }) =>
    findLinePrices(line).map(price => ({
      ...price,
      startIndex: lineIndex + price.startIndex,
      endIndex: lineIndex + price.endIndex,
    })),
  );
}
