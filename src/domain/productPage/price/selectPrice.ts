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

function canAddToCart({ document, heading }: PriceEvidence): boolean {
  return heading !== null && hasCartButton(getProductSection(document, heading));
}

/** Shops also nest products under category paths, and plugins mark product pages as articles. */
function isOfferForPage(evidence: PriceEvidence, pageType: PageType): boolean {
  const { products, selection } = evidence;
  const isPageSubject = products.some(product => product.isPageSubject);
  switch (pageType) {
    case 'article':
      return isPageSubject && canAddToCart(evidence);
    case 'listing':
      return isPageSubject && selection?.price.confidence === 'high';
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
  if (evidence.products.some(product => product.isPageSubject)) {
    return true;
  }
  const isForSale =
    pageType === 'product' || isMarkedAsPrice(visible.price.element) || canAddToCart(evidence);
  return isForSale && !isInProductGrid(visible);
}

function selectCandidate(
  evidence: PriceEvidence,
  visible: VisiblePrice | null,
): PriceCandidate | null {
  const { document, selection } = evidence;
  const pageType = classifyPage(document);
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
