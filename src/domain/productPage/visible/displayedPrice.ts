import type { ParsedPrice } from '../../priceText/findPrices';
import type { PriceRole } from '../../priceText/getPriceRole';
import type { PageElement } from '../document/pageDocument';

export interface DisplayedPrice extends ParsedPrice {
  role: PriceRole;
  element: PageElement;
  /** The number of text segments before the price, which measures distance on the page. */
  segmentIndex: number;
  /** The text on the price's line, before and after it. */
  precedingText: string;
  followingText: string;
}

/** Prices this many segments apart or fewer are displayed together. */
export const MAX_NEIGHBOR_DISTANCE = 4;

export function areNeighbors(first: DisplayedPrice, second: DisplayedPrice): boolean {
  return Math.abs(first.segmentIndex - second.segmentIndex) <= MAX_NEIGHBOR_DISTANCE;
}
