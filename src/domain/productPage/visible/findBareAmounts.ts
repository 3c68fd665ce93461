import type { PriceMatch } from '../../priceText/findPrices';
import { parsePriceText } from '../../priceText/parsePriceText';
import { isMarkedAsPrice } from './elementRules';
import type { JoinedText } from './joinTextNodes';

/** At least three digits, which a quantity or a rating does not have. */
const BARE_AMOUNT = /^(?:\d[., ]?){2,}\d ?[^\d\s%]{0,4}$/;

/** Finds amounts in price elements whose symbol is unknown, or is drawn by CSS or as an image. */
export function findBareAmounts({ text, segments }: JoinedText): PriceMatch[] {
  return segments.flatMap(({ element, startIndex, endIndex }) => {
    const segmentText = text.slice(startIndex, endIndex);
    const isAmount = BARE_AMOUNT.test(segmentText) && isMarkedAsPrice(element);
    const price = isAmount ? parsePriceText(segmentText) : null;
    return price === null ? [] : { ...price, startIndex, endIndex };
  });
}
