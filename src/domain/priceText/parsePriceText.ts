import { findPrices, type ParsedPrice } from './findPrices';
import { getPriceRole } from './getPriceRole';
import { normalizePriceText } from './normalizePriceText';
import { AMOUNT_PATTERN, parseAmountText } from './parseAmountText';

const MAX_TEXT_LENGTH = 1000;
const PERCENTAGE = /[\d.,]{1,5} ?%/g;

/** Parses text that is known to state a price, with or without a currency symbol. */
export function parsePriceText(text: string): ParsedPrice | null {
  const priceText = normalizePriceText(text.slice(0, MAX_TEXT_LENGTH));
  const prices = findPrices(priceText);
  const price = prices.find(match => getPriceRole(match, priceText) === 'current') ?? prices[0];
  if (price !== undefined) {
    return { decimalAmount: price.decimalAmount, candidateCurrencies: price.candidateCurrencies };
  }
  const amountText = AMOUNT_PATTERN.exec(priceText.replace(PERCENTAGE, ''))?.[0];
  const decimalAmount = amountText && parseAmountText(amountText, []);
  return decimalAmount ? { decimalAmount, candidateCurrencies: [] } : null;
}
