import { normalizeNumericText } from '../money/normalizeNumericText';
import { findPrices, type ParsedPrice } from '../priceText/findPrices';
import { getPriceRole, hasSaleLabel } from '../priceText/getPriceRole';
import { removePriceClauses } from './removePriceClauses';
import { getLinesWithoutLinks, type SharedContent } from './splitSharedText';

const KANA = /[\u3040-\u30ff]/;

interface SharedPrice extends ParsedPrice {
  /** True for "The $100 Startup" and "PlayStation 5 499,99 €", where the amount can be wrong. */
  mayBePartOfName: boolean;
}

/** Finds the item's price in shared text: the one labelled as a sale price, or else the first. */
export function findSharedPrice({ text = '', subject = '' }: SharedContent): SharedPrice | null {
  const lines = [text, subject].flatMap(getLinesWithoutLinks).map(normalizeNumericText);
  const fullText = lines.join('\n');
  const prices = findPrices(fullText).filter(match => getPriceRole(match, fullText) === 'current');
  const price =
    prices.find(({ startIndex }) => hasSaleLabel(fullText.slice(0, startIndex))) ?? prices[0];
  if (price === undefined) {
    return null;
  }
  const { decimalAmount, candidateCurrencies } = price;
  const isJapaneseYen = candidateCurrencies.includes('JPY') && KANA.test(fullText);
  return {
    decimalAmount,
    candidateCurrencies: isJapaneseYen ? ['JPY'] : candidateCurrencies,
    mayBePartOfName: lines
      .flatMap(line => findPrices(removePriceClauses(line)))
      .some(remainingPrice => remainingPrice.decimalAmount === decimalAmount),
  };
}
