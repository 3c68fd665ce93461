import { findPrices, type PriceMatch } from '../../priceText/findPrices';
import { getPriceRole, type PriceRole } from '../../priceText/getPriceRole';
import type { PageElement, TextNode } from '../document/pageDocument';
import type { DisplayedPrice } from './displayedPrice';
import { isMarkedAsCharge, isOutsideMainContent, isStruckOut } from './elementRules';
import { findBareAmounts } from './findBareAmounts';
import { joinTextNodes, type JoinedText } from './joinTextNodes';
import { markFormerPrices } from './markFormerPrices';

const MAX_PRICE_COUNT = 24;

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

/** Lists the prices that a shopper sees in `textNodes`, which lie in or beside `anchor`. */
export function findDisplayedPrices(textNodes: TextNode[], anchor: PageElement): DisplayedPrice[] {
  const joinedText = joinTextNodes(textNodes);
  const matches = findPrices(joinedText.text);
  const prices = (matches.length > 0 ? matches : findBareAmounts(joinedText))
    .slice(0, MAX_PRICE_COUNT)
    .flatMap(match => locatePrice(match, joinedText) ?? [])
    .filter(({ element }) => !isOutsideMainContent(element, anchor));
  return markFormerPrices(prices);
}
