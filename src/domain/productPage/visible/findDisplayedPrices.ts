import { findPrices, type ParsedPrice, type PriceMatch } from '../../priceText/findPrices';
import { getPriceRole, type PriceRole } from '../../priceText/getPriceRole';
import type { PageElement, TextNode } from '../document/pageDocument';
import {
  isMarkedAsCharge,
  isMarkedAsFormerPrice,
  isMarkedAsSalePrice,
  isOutsideMainContent,
  isStruckOut,
} from './elementRules';
import { findBareAmounts } from './findBareAmounts';
import { joinTextNodes, type JoinedText } from './joinTextNodes';

export interface DisplayedPrice extends ParsedPrice {
  role: PriceRole;
  element: PageElement;
  segmentIndex: number;
  /** The text on the price's line, before and after it. */
  precedingText: string;
  followingText: string;
}

const MAX_PRICE_COUNT = 24;
/** Prices this many segments apart or fewer are displayed together. */
const MAX_NEIGHBOR_DISTANCE = 4;
const SALE_LABEL = /\b(?:now|(?:sale|our|special|deal) price)(?: only)?:? ?$/i;

export function areNeighbors(first: DisplayedPrice, second: DisplayedPrice): boolean {
  return Math.abs(first.segmentIndex - second.segmentIndex) <= MAX_NEIGHBOR_DISTANCE;
}

function getRole(match: PriceMatch, text: string, element: PageElement): PriceRole {
  if (isStruckOut(element)) {
    return 'former';
  }
  return isMarkedAsCharge(element) ? 'other' : getPriceRole(match, text);
}

function locatePrice(match: PriceMatch, { text, segments }: JoinedText): DisplayedPrice | null {
  const { decimalAmount, candidateCurrencies, startIndex, endIndex } = match;
  const digitIndex = startIndex + text.slice(startIndex, endIndex).search(/\d/);
  const segmentIndex = segments.findIndex(segment => segment.endIndex > digitIndex);
  const element = segments[segmentIndex]?.element;
  if (element === undefined) {
    return null;
  }
  const [followingText = ''] = text.slice(endIndex).split('\n', 1);
  return {
    decimalAmount,
    candidateCurrencies,
    role: getRole(match, text, element),
    element,
    segmentIndex,
    precedingText: text.slice(text.lastIndexOf('\n', startIndex) + 1, startIndex),
    followingText,
  };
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
  const joinedText = joinTextNodes(textNodes);
  const matches = findPrices(joinedText.text);
  const prices = (matches.length > 0 ? matches : findBareAmounts(joinedText))
    .slice(0, MAX_PRICE_COUNT)
    .flatMap(match => locatePrice(match, joinedText) ?? [])
    .filter(({ element }) => !isOutsideMainContent(element, anchor));
  return prices.map(price =>
    prices.some(other => isReplacedBy(price, other)) ? { ...price, role: 'former' } : price,
  );
}
