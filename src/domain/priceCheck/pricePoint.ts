import type { Hold } from '../hold/hold';

export interface TimedPrice {
  /** Minor units of the hold's currency. */
  price: number;
  checkedAt: number;
}

export interface PricePoint extends TimedPrice {
  id: string;
  holdId: string;
}

/**
 * Returns the saved price, then each change in time order, then the latest check if it is later and
 * found a price.
 */
export function listPriceHistory(
  hold: Hold,
  pricePoints: PricePoint[],
): [TimedPrice, ...TimedPrice[]] {
  const savedPrice = { price: hold.price, checkedAt: hold.createdAt };
  const changes = pricePoints
    .filter(point => point.holdId === hold.id)
    .sort((first, second) => first.checkedAt - second.checkedAt);
  const { price, checkedAt } = changes.at(-1) ?? savedPrice;
  const lastCheckedAt = hold.lastCheckedAt ?? checkedAt;
  return lastCheckedAt > checkedAt && hold.priceCheckFailureCount === 0
    ? [savedPrice, ...changes, { price: hold.lastCheckedPrice ?? price, checkedAt: lastCheckedAt }]
    : [savedPrice, ...changes];
}
