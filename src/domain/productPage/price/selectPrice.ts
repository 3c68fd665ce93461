import { classifyPage, type PageType } from '../classifyPage';
import type { PageDocument, PageElement } from '../document/pageDocument';
import type { ExtractedPrice } from '../extractProduct';
import { withLowConfidence, type PriceCandidate, type ProductData } from '../offers/offer';
import type { OfferSelection } from '../offers/selectOffer';
import { isAmazonPage } from '../sources/extractAmazonProduct';
import {
  extractVisiblePrice,
  isInProductGrid,
  type VisiblePrice,
} from '../sources/extractVisiblePrice';
import { isMarkedAsPrice } from '../visible/elementRules';
import { getProductSection, hasCartButton } from '../visible/productSection';
import { reconcilePrices } from './reconcilePrices';
import { resolveCurrency } from './resolveCurrency';

interface PriceEvidence {
  document: PageDocument;
  heading: PageElement | null;
  products: ProductData[];
  selection: OfferSelection | null;
}

/** On a page that declares no product, a price more text segments from the heading is a teaser's. */
const MAX_UNDECLARED_PRICE_DISTANCE = 50;

function isCaptionOfHeading({ price }: VisiblePrice): boolean {
  return price.segmentIndex <= 1 && (price.precedingText + price.followingText).trim() === '';
}

function canAddToCart({ document, heading }: PriceEvidence): boolean {
  return heading !== null && hasCartButton(getProductSection(document, heading));
}

/** Shops also nest products under category paths, and plugins mark product pages as articles. */
function isOfferForPage(evidence: PriceEvidence, pageType: PageType): boolean {
  switch (pageType) {
    case 'article':
      return evidence.products.length > 0 && canAddToCart(evidence);
    case 'listing':
      return evidence.products.length > 0 && evidence.selection?.price.confidence === 'high';
    default:
      return true;
  }
}

function isDeclaredUnavailable({ products }: PriceEvidence): boolean {
  const offers = products.flatMap(product => product.offers);
  return offers.length > 0 && offers.every(offer => !offer.isAvailable);
}

function isVisiblePriceForPage(
  evidence: PriceEvidence,
  pageType: PageType,
  visible: VisiblePrice,
): boolean {
  if (pageType === 'article' || pageType === 'listing' || isDeclaredUnavailable(evidence)) {
    return false;
  }
  if (evidence.products.length > 0) {
    return true;
  }
  const { element, segmentIndex } = visible.price;
  const isForSale =
    segmentIndex <= MAX_UNDECLARED_PRICE_DISTANCE &&
    (isMarkedAsPrice(element) || canAddToCart(evidence) || isCaptionOfHeading(visible));
  return (pageType === 'product' || isForSale) && !isInProductGrid(visible);
}

function selectCandidate(
  evidence: PriceEvidence,
  visible: VisiblePrice | null,
): PriceCandidate | null {
  const { document, selection } = evidence;
  const declaredType = classifyPage(document);
  const pageType =
    declaredType === 'unknown' && visible?.followsListingControls ? 'listing' : declaredType;
  if (selection !== null && isOfferForPage(evidence, pageType)) {
    return visible === null ? selection.price : reconcilePrices(selection, visible);
  }
  return visible !== null && isVisiblePriceForPage(evidence, pageType, visible)
    ? withLowConfidence(visible.price)
    : null;
}

/** Combines the structured and the visible price into the page's price, if it has one. */
export function selectPrice(evidence: PriceEvidence): ExtractedPrice | null {
  const { document, heading, products } = evidence;
  // Outside its own price containers, an Amazon page shows only other items' prices.
  const visible =
    heading === null || isAmazonPage(document) ? null : extractVisiblePrice(document, heading);
  const candidate = selectCandidate(evidence, visible);
  if (candidate === null) {
    return null;
  }
  const otherCodes = [...products.map(({ offers }) => offers[0]?.price), visible?.price].flatMap(
    price => (price?.candidateCurrencies.length === 1 ? price.candidateCurrencies : []),
  );
  const candidates =
    candidate.candidateCurrencies.length > 0
      ? candidate.candidateCurrencies
      : (visible?.price.candidateCurrencies ?? []);
  return {
    decimalAmount: candidate.decimalAmount,
    currency: resolveCurrency(document, candidates, otherCodes),
    confidence: candidate.confidence,
  };
}
