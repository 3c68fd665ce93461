import type { PageType } from '../classifyPage';
import type { PageDocument, PageElement } from '../document/pageDocument';
import { getMetaContent } from '../document/queryDocument';
import type { ProductData } from '../offers/offer';
import type { OfferSelection } from '../offers/selectOffer';
import {
  isInProductGrid,
  NEARBY_SEGMENT_COUNT,
  type VisiblePrice,
} from '../sources/extractVisiblePrice';
import { isInLink, isMarkedAsPrice } from '../visible/elementRules';
import type { DisplayedPrice } from '../visible/displayedPrice';
import { getProductSection, hasCartButton } from '../visible/productSection';

export interface PriceEvidence {
  document: PageDocument;
  heading: PageElement | null;
  products: ProductData[];
  selection: OfferSelection | null;
}

/** A price more text segments from the heading than this is usually another product's. */
const MAX_HEADING_DISTANCE = 50;
const MAX_CAPTION_DISTANCE = 3;
const NON_LABEL_WORD = /\b(?!(?:price|was|now|sale|only)\b)[a-z]{3}/i;

function canAddToCart({ document, heading }: PriceEvidence): boolean {
  return heading !== null && hasCartButton(getProductSection(document, heading));
}

function isDeclaredUnavailable({ products }: PriceEvidence): boolean {
  const offers = products.flatMap(product => product.offers);
  return offers.length > 0 && offers.every(offer => !offer.isAvailable);
}

function isCaptionOfHeading(price: DisplayedPrice): boolean {
  const { segmentIndex, precedingText, followingText } = price;
  return (
    segmentIndex <= MAX_CAPTION_DISTANCE && !NON_LABEL_WORD.test(precedingText + followingText)
  );
}

function isPriceOfDeclaredProduct(evidence: PriceEvidence, price: DisplayedPrice): boolean {
  const maxDistance = isMarkedAsPrice(price.element) ? MAX_HEADING_DISTANCE : NEARBY_SEGMENT_COUNT;
  return price.segmentIndex <= maxDistance || canAddToCart(evidence);
}

function isPriceOfUndeclaredProduct(evidence: PriceEvidence, price: DisplayedPrice): boolean {
  const mayBeArticle = getMetaContent(evidence.document, 'og:type') === 'article';
  const isStyledAsPrice = isMarkedAsPrice(price.element) || isCaptionOfHeading(price);
  return (
    price.segmentIndex <= MAX_HEADING_DISTANCE &&
    ((isStyledAsPrice && !mayBeArticle) || canAddToCart(evidence))
  );
}

/** Shops also nest products under category paths, and plugins mark product pages as articles. */
export function isOfferForPage(evidence: PriceEvidence, pageType: PageType): boolean {
  switch (pageType) {
    case 'article':
      return evidence.products.length > 0 && canAddToCart(evidence);
    case 'listing':
      return evidence.products.length > 0 && evidence.selection?.price.confidence === 'high';
    default:
      return true;
  }
}

/** The less a page declares about a product, the more its visible price has to look like one's. */
export function isVisiblePriceForPage(
  evidence: PriceEvidence,
  pageType: PageType,
  visible: VisiblePrice,
): boolean {
  const { price } = visible;
  const hasProductData = evidence.products.length > 0;
  if (pageType === 'article' || pageType === 'listing' || isDeclaredUnavailable(evidence)) {
    return false;
  }
  // A list of variants looks like a grid of products.
  if (hasProductData && price.segmentIndex <= NEARBY_SEGMENT_COUNT) {
    return true;
  }
  if (isInProductGrid(visible) || isInLink(price.element)) {
    return false;
  }
  return hasProductData || pageType === 'product'
    ? isPriceOfDeclaredProduct(evidence, price)
    : isPriceOfUndeclaredProduct(evidence, price);
}
