import { findPrices, type ParsedPrice, type PriceMatch } from '../../priceText/findPrices';
import { isItemPrice } from '../../priceText/isItemPrice';
import type { PageElement, TextNode } from '../document/pageDocument';
import {
  isMarkedAsCharge,
  isMarkedAsFormerPrice,
  isMarkedAsSalePrice,
  isOutsideMainContent,
  isStruckOut,
} from './elementRules';
import { joinTextNodes } from './joinTextNodes';

export interface DisplayedPrice extends ParsedPrice {
  /** `other` is shipping, a saving, an installment or a unit price. */
  role: 'current' | 'former' | 'other';
  element: PageElement;
  segmentIndex: number;
  /** The text on the price's line, before and after it. */
  precedingText: string;
  followingText: string;
  isInRange: boolean;
}

const MAX_PRICE_COUNT = 24;
/** Prices this many segments apart or fewer are displayed together. */
const MAX_NEIGHBOR_DISTANCE = 4;
const RANGE_DASH = /[-–] ?\D{0,4}\d[\d.,]*(?![\d.,]| ?%)/;
const SALE_LABEL = /\b(?:now|(?:sale|our|special|deal) price)(?: only)?:? ?$/i;

export function areNeighbors(first: DisplayedPrice, second: DisplayedPrice): boolean {
  return Math.abs(first.segmentIndex - second.segmentIndex) <= MAX_NEIGHBOR_DISTANCE;
}

function getRole(match: PriceMatch, text: string, element: PageElement): DisplayedPrice['role'] {
  if (isStruckOut(element)) {
    return 'former';
  }
  return isItemPrice(match, text) && !isMarkedAsCharge(element) ? 'current' : 'other';
}

/** Themes also call an undiscounted price "regular", so a class counts only beside a lower price. */
function isReplacedBy(price: DisplayedPrice, other: DisplayedPrice): boolean {
  return (
    other.role === 'current' &&
    areNeighbors(price, other) &&
    Number(other.decimalAmount) < Number(price.decimalAmount) &&
    (SALE_LABEL.test(other.precedingText) ||
      (isMarkedAsFormerPrice(price.element) && !isMarkedAsFormerPrice(other.element)) ||
      (isMarkedAsSalePrice(other.element) && !isMarkedAsSalePrice(price.element)))
  );
}

/** Lists the prices that a shopper sees in `textNodes`, which lie in or beside `anchor`. */
export function findDisplayedPrices(textNodes: TextNode[], anchor: PageElement): DisplayedPrice[] {
  const segments = joinTextNodes(textNodes);
  const segmentEndIndexes: number[] = [];
  let text = '';
  for (const segment of segments) {
    text += segment.separator + segment.text;
    segmentEndIndexes.push(text.length);
  }
  const prices = findPrices(text)
    .slice(0, MAX_PRICE_COUNT)
    .flatMap((match): DisplayedPrice[] => {
      const { decimalAmount, candidateCurrencies, startIndex, endIndex } = match;
      const digitIndex = startIndex + text.slice(startIndex, endIndex).search(/\d/);
      const segmentIndex = segmentEndIndexes.findIndex(index => index > digitIndex);
      const element = segments[segmentIndex]?.element;
      if (element === undefined || isOutsideMainContent(element, anchor)) {
        return [];
      }
      const [followingText = ''] = text.slice(endIndex).split('\n', 1);
      return [
        {
          decimalAmount,
          candidateCurrencies,
          role: getRole(match, text, element),
          element,
          segmentIndex,
          precedingText: text.slice(text.lastIndexOf('\n', startIndex) + 1, startIndex),
          followingText,
          isInRange: RANGE_DASH.test(followingText),
        },
      ];
    });
  return prices.map(price =>
    prices.some(other => isReplacedBy(price, other)) ? { ...price, role: 'former' } : price,
  );
}
