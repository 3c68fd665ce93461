import { hasSameAmount, withLowConfidence, type Offer, type PriceCandidate } from './offer';

export interface OfferSelection {
  price: PriceCandidate;
  /** The prices of the offers that the URL does not exclude, `price` included. */
  possiblePrices: PriceCandidate[];
  /** The prices of the variants that the URL excludes. */
  unselectedPrices: PriceCandidate[];
  isVariantSelected: boolean;
  offerCount: number;
  imageHref?: string;
}

/**
 * Takes the lowest price among the in-stock offers that the URL selects. Confidence is high only if
 * they have one price, so that a change of stock is never reported as a price drop.
 */
export function selectOffer(offers: Offer[]): OfferSelection | null {
  const maxScore = Math.max(...offers.map(offer => offer.selectionScore));
  const selectedOffers = offers.filter(offer => offer.selectionScore === maxScore);
  const inStockOffers = selectedOffers.filter(offer => offer.isAvailable && offer.price !== null);
  const isInStock = inStockOffers.length > 0;
  const possiblePrices = (isInStock ? inStockOffers : selectedOffers).flatMap(
    offer => offer.price ?? [],
  );
  // A shop that lists an offer for each market puts the page's own currency first.
  const currency = possiblePrices[0]?.candidateCurrencies[0];
  const comparablePrices = possiblePrices
    .filter(({ candidateCurrencies: [code = currency] }) => code === currency)
    .sort((first, second) => Number(first.decimalAmount) - Number(second.decimalAmount));
  const [lowestPrice] = comparablePrices;
  if (lowestPrice === undefined) {
    return null;
  }
  const hasOnePrice = comparablePrices.every(price => hasSameAmount(price, lowestPrice));
  const unselectedOffers = offers.filter(offer => offer.selectionScore < maxScore);
  const isVariantSelected = unselectedOffers.length > 0;
  return {
    price: isInStock && hasOnePrice ? lowestPrice : withLowConfidence(lowestPrice),
    possiblePrices,
    unselectedPrices: unselectedOffers.flatMap(offer => offer.price ?? []),
    isVariantSelected,
    offerCount: offers.length,
    imageHref: isVariantSelected ? selectedOffers[0]?.imageHref : undefined,
  };
}
