import { classifyPage } from '../classifyPage';
import type { ExtractedPrice } from '../extractProduct';
import { withLowConfidence, type PriceCandidate } from '../offers/offer';
import { hasAmazonPriceContainer } from '../sources/extractAmazonProduct';
import { extractVisiblePrice, type VisiblePrice } from '../sources/extractVisiblePrice';
import { isOfferForPage, isVisiblePriceForPage, type PriceEvidence } from './priceEvidence';
import { reconcilePrices } from './reconcilePrices';
import { resolveCurrency } from './resolveCurrency';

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
  const visible =
    heading === null || hasAmazonPriceContainer(document)
      ? null
      : extractVisiblePrice(document, heading);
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
