import { getCurrenciesForSymbol } from '../money/currencySymbols';

export interface CurrencySymbol {
  text: string;
  currencies: string[];
  /** The number of characters from the amount to the far end of the symbol. */
  length: number;
}

/** Exceeds the longest symbol, so that the end of a long word is never taken for a symbol. */
const SEARCH_LENGTH = 12;

const LETTER = '[A-Za-zÀ-ɏЀ-ӿء-ي]';
const SIGN = '[$£¥฿৳₠-₿円元원]';
const WORD = `${LETTER}+(?:\\.${LETTER}(?!${LETTER}))?`;

/** Each list runs from the most specific form, such as `US $`, to the least specific. */
const PREFIX_PATTERNS = [
  `\\b[A-Z]{2,3} ?${SIGN}`,
  `${LETTER}+(?:${SIGN}|/\\.?)`,
  `\\b[A-Z]{3}(?= ?${SIGN})`,
  SIGN,
  `${WORD}\\.?`,
].map(symbol => new RegExp(`(${symbol})(?: ?${SIGN})?:? ?$`));

const SUFFIX_PATTERNS = [`${SIGN} ?[A-Z]{2}\\b`, SIGN, WORD].map(
  symbol => new RegExp(`^(?:[.,:][-–—]{1,2})? ?(${symbol})`),
);

function matchSymbol(text: string, patterns: RegExp[]): CurrencySymbol | null {
  for (const pattern of patterns) {
    const [matchedText, symbol] = pattern.exec(text) ?? [];
    if (matchedText !== undefined && symbol !== undefined) {
      const currencies = getCurrenciesForSymbol(symbol);
      if (currencies.length > 0) {
        return { text: symbol, currencies, length: matchedText.length };
      }
    }
  }
  return null;
}

/** Finds the symbol that ends at `endIndex` and starts no earlier than `minIndex`. */
export function findSymbolBefore(
  text: string,
  endIndex: number,
  minIndex: number,
): CurrencySymbol | null {
  const startIndex = Math.max(minIndex, endIndex - SEARCH_LENGTH);
  return matchSymbol(text.slice(startIndex, endIndex), PREFIX_PATTERNS);
}

export function findSymbolAfter(text: string, startIndex: number): CurrencySymbol | null {
  return matchSymbol(text.slice(startIndex, startIndex + SEARCH_LENGTH), SUFFIX_PATTERNS);
}
