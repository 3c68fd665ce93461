import type { PageDocument, PageElement } from '../document/pageDocument';
import { findClosest } from '../document/queryDocument';
import {
  areNeighbors,
  MAX_NEIGHBOR_DISTANCE,
  type DisplayedPrice,
} from '../visible/displayedPrice';
import { isMarkedAsPrice } from '../visible/elementRules';
import { findDisplayedPrices } from '../visible/findDisplayedPrices';
import {
  getProductSection,
  getTextAboveHeading,
  hasCartButton,
  hasListingControls,
  hasUnavailableNotice,
} from '../visible/productSection';

export interface VisiblePrice {
  price: DisplayedPrice;
  /** Every price next to the heading, `price` included. */
  displayedPrices: DisplayedPrice[];
  /** True if a sort menu or a result count lies between the heading and the price. */
  followsListingControls: boolean;
}

/** More text than this around an amount makes its line a sentence, not a price tag. */
const MAX_LABEL_LENGTH = 32;
/** A price within this many text segments of the heading is close to it. */
export const NEARBY_SEGMENT_COUNT = 20;
const MIN_GRID_CARD_COUNT = 3;
const TAX_INCLUDED_LABEL = /^ ?\(?(?:in[ck]l?(?:uding)?\.? ?(?:vat|gst|tax|mwst|btw)|ttc)\b/i;

function isPriceTag({ role, element, precedingText, followingText }: DisplayedPrice): boolean {
  const labelLength = precedingText.length + followingText.length;
  return role === 'current' && (labelLength <= MAX_LABEL_LENGTH || isMarkedAsPrice(element));
}

function includesTax(price: DisplayedPrice): boolean {
  return TAX_INCLUDED_LABEL.test(price.followingText);
}

function selectPriceTag(displayedPrices: DisplayedPrice[]): DisplayedPrice | null {
  const priceTags = displayedPrices.filter(isPriceTag);
  const [firstTag] = priceTags;
  if (firstTag === undefined) {
    return null;
  }
  const tag =
    priceTags.find(
      ({ element, segmentIndex }) =>
        segmentIndex - firstTag.segmentIndex <= NEARBY_SEGMENT_COUNT && isMarkedAsPrice(element),
    ) ?? firstTag;
  return priceTags.find(other => areNeighbors(other, tag) && includesTax(other)) ?? tag;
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

/** Banners also lie above the heading, so only a marked price or one alone on its line counts. */
function findPriceAboveHeading(document: PageDocument, heading: PageElement): VisiblePrice | null {
  const displayedPrices = findDisplayedPrices(
    getTextAboveHeading(document, heading),
    heading,
  ).filter(
    ({ element, precedingText, followingText }) =>
      precedingText + followingText === '' || isMarkedAsPrice(element),
  );
  const price = selectPriceTag(displayedPrices);
  const isOnlyPrice = price !== null && displayedPrices.every(other => areNeighbors(other, price));
  return isOnlyPrice ? { price, displayedPrices, followsListingControls: false } : null;
}

/** Finds the price tag below the main heading, or directly above it if none is close below. */
export function extractVisiblePrice(
  document: PageDocument,
  heading: PageElement,
): VisiblePrice | null {
  const section = getProductSection(document, heading);
  const displayedPrices = findDisplayedPrices(section, heading);
  const price = selectPriceTag(displayedPrices);
  const priceIndex = price?.segmentIndex ?? section.length;
  const textAroundPrice = section.slice(0, priceIndex + MAX_NEIGHBOR_DISTANCE);
  if (hasUnavailableNotice(textAroundPrice) && !hasCartButton(section)) {
    return null;
  }
  const followsListingControls = hasListingControls(section.slice(0, priceIndex));
  const priceBelow = price && { price, displayedPrices, followsListingControls };
  if (followsListingControls || (price !== null && price.segmentIndex <= NEARBY_SEGMENT_COUNT)) {
    return priceBelow;
  }
  return findPriceAboveHeading(document, heading) ?? priceBelow;
}
