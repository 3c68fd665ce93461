import { normalizeNumericText } from '../money/normalizeNumericText';
import { findPrices, type ParsedPrice } from '../priceText/findPrices';
import { getPriceRole, hasSaleLabel } from '../priceText/getPriceRole';
import { getProseLines, type SharedContent } from './splitSharedText';

const KANA = /[\u3040-\u30ff]/;

/** Finds the item's price in shared text: the one labelled as a sale price, or else the first. */
export function findSharedPrice({ text = '', subject = '' }: SharedContent): ParsedPrice | null {
  const lines = [text, subject].flatMap(getProseLines).map(normalizeNumericText);
  const prose = lines.join('\n');
  const prices = findPrices(prose).filter(match => getPriceRole(match, prose) === 'current');
  const price =
    prices.find(({ startIndex }) => hasSaleLabel(prose.slice(0, startIndex))) ?? prices[0];
  if (price === undefined) {
    return null;
  }
  const isJapaneseYen = price.candidateCurrencies.includes('JPY') && KANA.test(prose);
  return {
    decimalAmount: price.decimalAmount,
    candidateCurrencies: isJapaneseYen ? ['JPY'] : price.candidateCurrencies,
  };
}
