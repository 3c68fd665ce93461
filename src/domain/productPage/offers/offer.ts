import type { ParsedPrice } from '../../priceText/findPrices';

export interface PriceCandidate extends ParsedPrice {
  confidence: 'high' | 'low';
}

/** One variant or one seller's offer, in the form that all sources share. */
export interface Offer {
  price: PriceCandidate | null;
  isAvailable: boolean;
  /** The offers with the highest score are the ones that the page's URL selects. */
  selectionScore: number;
  imageHref?: string;
}

/** What one source says about the main product. */
export interface ProductData {
  name: string | null;
  imageHrefs: string[];
  offers: Offer[];
}

export function hasSameAmount(first: ParsedPrice, second: ParsedPrice): boolean {
  return Math.abs(Number(first.decimalAmount) - Number(second.decimalAmount)) < 0.005;
}

export function withLowConfidence(price: ParsedPrice): PriceCandidate {
  return { ...price, confidence: 'low' };
}
