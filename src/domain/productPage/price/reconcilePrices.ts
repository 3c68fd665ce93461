import type { ParsedPrice } from '../../priceText/findPrices';
import { hasSameAmount, withLowConfidence, type PriceCandidate } from '../offers/offer';
import type { OfferSelection } from '../offers/selectOffer';
import { isInProductGrid, type VisiblePrice } from '../sources/extractVisiblePrice';
import { isMarkedAsPrice } from '../visible/elementRules';
import { areNeighbors } from '../visible/displayedPrice';

/** Value-added tax rates lie between 4% and 27%. */
const MIN_TAX_FACTOR = 1.035;
const MAX_TAX_FACTOR = 1.275;
/** A price within this many text segments of the heading is the main product's. */
const MAX_HEADING_DISTANCE = 8;

function canShareCurrency(first: ParsedPrice, second: ParsedPrice): boolean {
  return (
    first.candidateCurrencies.length === 0 ||
    first.candidateCurrencies.some(code => second.candidateCurrencies.includes(code))
  );
}

function isDisplayedAsCurrent(statedPrice: ParsedPrice, visible: VisiblePrice): boolean {
  return visible.displayedPrices.some(
    price =>
      price.role !== 'former' &&
      hasSameAmount(price, statedPrice) &&
      canShareCurrency(statedPrice, price),
  );
}

function isDisplayedAsFormer(statedPrice: ParsedPrice, visible: VisiblePrice): boolean {
  return (
    Number(visible.price.decimalAmount) < Number(statedPrice.decimalAmount) &&
    visible.displayedPrices.some(
      price =>
        price.role === 'former' &&
        hasSameAmount(price, statedPrice) &&
        areNeighbors(price, visible.price),
    )
  );
}

function isPriceBeforeTax(statedPrice: ParsedPrice, visible: VisiblePrice): boolean {
  const factor = Number(visible.price.decimalAmount) / Number(statedPrice.decimalAmount);
  const roundedFactor = Math.round(factor * 200) / 200;
  const roundingError = Math.abs(factor - roundedFactor) * Number(statedPrice.decimalAmount);
  return factor > MIN_TAX_FACTOR && factor < MAX_TAX_FACTOR && roundingError < 0.02;
}

function isHeadlinePrice(visible: VisiblePrice): boolean {
  const { segmentIndex, element } = visible.price;
  return (
    segmentIndex <= MAX_HEADING_DISTANCE && isMarkedAsPrice(element) && !isInProductGrid(visible)
  );
}

function isOverriddenOnPage(statedPrice: ParsedPrice, visible: VisiblePrice): boolean {
  return (
    !isDisplayedAsCurrent(statedPrice, visible) &&
    (isPriceBeforeTax(statedPrice, visible) || isHeadlinePrice(visible))
  );
}

/**
 * Checks structured data against what the shopper sees. Structured data often omits tax or a
 * running sale; the visible price then replaces it, with low confidence.
 */
export function reconcilePrices(selection: OfferSelection, visible: VisiblePrice): PriceCandidate {
  const { price, possiblePrices, unselectedPrices, isVariantSelected } = selection;
  if (hasSameAmount(price, visible.price)) {
    return price;
  }
  const displayedOffer = possiblePrices.find(offered => hasSameAmount(offered, visible.price));
  if (displayedOffer !== undefined) {
    return withLowConfidence(displayedOffer);
  }
  // Many shops render the default variant and switch to the selected one by script.
  const isOtherVariantDisplayed = unselectedPrices.some(other =>
    hasSameAmount(other, visible.price),
  );
  const isContradicted =
    (!isOtherVariantDisplayed && isDisplayedAsFormer(price, visible)) ||
    (!isVariantSelected && isOverriddenOnPage(price, visible));
  return isContradicted && canShareCurrency(price, visible.price)
    ? withLowConfidence(visible.price)
    : price;
}
