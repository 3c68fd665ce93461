import { hasSaleLabel } from '../../priceText/getPriceRole';
import { hasSameAmount } from '../offers/offer';
import { areNeighbors, type DisplayedPrice } from './displayedPrice';
import { isMarkedAsFormerPrice, isMarkedAsSalePrice } from './elementRules';

/** A line of just two prices, such as "$30.00 $24.00", which a style sheet strikes out. */
const UNLABELLED_PRICE = /^ ?[^\s\w]? ?\d[\d., ]*[^\s\w–-]? ?$/;

function isReplacedBy(price: DisplayedPrice, lowerPrice: DisplayedPrice): boolean {
  return (
    hasSaleLabel(lowerPrice.precedingText) ||
    (UNLABELLED_PRICE.test(price.followingText) &&
      UNLABELLED_PRICE.test(lowerPrice.precedingText)) ||
    (isMarkedAsFormerPrice(price.element) && !isMarkedAsFormerPrice(lowerPrice.element)) ||
    (isMarkedAsSalePrice(lowerPrice.element) && !isMarkedAsSalePrice(price.element))
  );
}

function isFormerPrice(price: DisplayedPrice, prices: DisplayedPrice[]): boolean {
  const neighbors = prices.filter(other => areNeighbors(price, other));
  // WooCommerce repeats a struck-out price in a sentence for screen readers.
  const isRepetition = neighbors.some(
    other => other.role === 'former' && hasSameAmount(other, price),
  );
  return neighbors.some(
    other =>
      other.role === 'current' &&
      Number(other.decimalAmount) < Number(price.decimalAmount) &&
      (isRepetition || isReplacedBy(price, other)),
  );
}

/** Themes also call an undiscounted price "regular", so each rule needs a lower neighbor. */
export function markFormerPrices(prices: DisplayedPrice[]): DisplayedPrice[] {
  return prices.map(price => (isFormerPrice(price, prices) ? { ...price, role: 'former' } : price));
}
