import type { PageDocument, PageElement } from '../document/pageDocument';
import { findClosest } from '../document/queryDocument';
import { isMarkedAsPrice } from '../visible/elementRules';
import {
  areNeighbors,
  findDisplayedPrices,
  type DisplayedPrice,
} from '../visible/findDisplayedPrices';
import {
  getProductSection,
  getTextAboveHeading,
  hasCartButton,
  hasUnavailableNotice,
} from '../visible/productSection';

export interface VisiblePrice {
  price: DisplayedPrice;
  /** Every price next to the heading, `price` included. */
  displayedPrices: DisplayedPrice[];
}

/** More text than this around an amount makes its line a sentence, not a price tag. */
const MAX_LABEL_LENGTH = 32;
const MIN_GRID_CARD_COUNT = 3;
const TAX_INCLUDED_LABEL = /^ ?\(?(?:in[ck]l?(?:uding)?\.? ?(?:vat|gst|tax|mwst|btw)|ttc)\b/i;

function isPriceTag({ role, element, precedingText, followingText }: DisplayedPrice): boolean {
  const labelLength = precedingText.length + followingText.length;
  return role === 'current' && (labelLength <= MAX_LABEL_LENGTH || isMarkedAsPrice(element));
}

function includesTax(price: DisplayedPrice): boolean {
  return TAX_INCLUDED_LABEL.test(price.followingText);
}

function selectPrice(displayedPrices: DisplayedPrice[]): VisiblePrice | null {
  const priceTags = displayedPrices.filter(isPriceTag);
  const firstPrice = priceTags.find(({ element }) => isMarkedAsPrice(element)) ?? priceTags[0];
  if (firstPrice === undefined) {
    return null;
  }
  const grossPrice = priceTags.find(tag => areNeighbors(tag, firstPrice) && includesTax(tag));
  return { price: grossPrice ?? firstPrice, displayedPrices };
}

/** Returns whether the price is in one of several like siblings that each show a price. */
export function isInProductGrid({ price, displayedPrices }: VisiblePrice): boolean {
  const priceTags = displayedPrices.filter(isPriceTag);
  const isCard = (card: PageElement): boolean => {
    const siblings = priceTags
      .filter(tag => tag.element.attributes.class === price.element.attributes.class)
      .flatMap(tag => findClosest(tag.element, ({ parent }) => parent === card.parent) ?? [])
      .filter(sibling => sibling.name === card.name);
    return new Set(siblings).size >= MIN_GRID_CARD_COUNT;
  };
  return findClosest(price.element, isCard) !== null;
}

/** Finds the price tag below the main heading, or else directly above it. */
export function extractVisiblePrice(
  document: PageDocument,
  heading: PageElement,
): VisiblePrice | null {
  const section = getProductSection(document, heading);
  const priceBelow = selectPrice(findDisplayedPrices(section, heading));
  const textBeforePrice = section.slice(0, priceBelow?.price.segmentIndex);
  if (hasUnavailableNotice(textBeforePrice) && !hasCartButton(section)) {
    return null;
  }
  if (priceBelow !== null) {
    return priceBelow;
  }
  const pricesAbove = findDisplayedPrices(getTextAboveHeading(document, heading), heading);
  return selectPrice(pricesAbove.filter(({ element }) => isMarkedAsPrice(element)));
}
