import type { PageDocument } from '../document/pageDocument';
import { getMetaContent } from '../document/queryDocument';
import type { Offer, PriceCandidate } from '../offers/offer';
import { parseOfferPrice } from '../offers/parseOfferPrice';

const UNAVAILABLE = /^(?:oos|out ?of ?stock|discontinued)$/i;

function getProductProperty(document: PageDocument, name: string): string | null {
  return getMetaContent(document, `product:${name}`) ?? getMetaContent(document, `og:${name}`);
}

export function extractMetaCurrency(document: PageDocument): string | null {
  return (
    getProductProperty(document, 'price:currency') ??
    getProductProperty(document, 'sale_price:currency')
  );
}

function readPrices(document: PageDocument, names: string[]): PriceCandidate[] {
  const currency = extractMetaCurrency(document);
  return names.flatMap(name => parseOfferPrice(getProductProperty(document, name), currency) ?? []);
}

/** Returns the prices in `product:` and `og:` tags: the current one first, then any former ones. */
export function extractMetaPrices(document: PageDocument): PriceCandidate[] {
  const prices = readPrices(document, ['sale_price:amount', 'price:amount']);
  return prices.length === 0
    ? []
    : [...prices, ...readPrices(document, ['original_price:amount', 'price:standard_amount'])];
}

export function extractMetaOffers(document: PageDocument): Offer[] {
  const isAvailable = !UNAVAILABLE.test(getProductProperty(document, 'availability') ?? '');
  const [price] = extractMetaPrices(document);
  return price === undefined ? [] : [{ price, isAvailable, selectionScore: 0 }];
}
