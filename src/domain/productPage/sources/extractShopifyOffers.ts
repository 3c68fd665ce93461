import { parseJson, readObjects, readString } from '../document/json';
import type { PageDocument } from '../document/pageDocument';
import type { Offer } from '../offers/offer';
import { parseOfferPrice } from '../offers/parseOfferPrice';

const PRODUCT_ASSIGNMENT = /var meta = (\{"product":.*?\});/;
const CURRENCY_ASSIGNMENT = /ShopifyAnalytics\.meta\.currency = ['"]([A-Z]{3})/;

/** Reads the variants from the analytics script that Shopify adds to every theme. */
export function extractShopifyOffers(document: PageDocument): Offer[] {
  const script = document.currencyScripts.find(text => text.includes('var meta = {"product":'));
  if (script === undefined) {
    return [];
  }
  const [metadata] = readObjects(parseJson(PRODUCT_ASSIGNMENT.exec(script)?.[1] ?? ''));
  const [product] = readObjects(metadata?.product);
  const currency = CURRENCY_ASSIGNMENT.exec(script)?.[1];
  const selectedVariantId = document.url?.searchParams.get('variant') ?? '';
  return readObjects(product?.variants).map(variant => ({
    // Shopify counts in hundredths in every currency, the yen included.
    price: parseOfferPrice((Number(readString(variant.price)) / 100).toFixed(2), currency),
    isAvailable: true,
    selectionScore: Number(readString(variant.id) === selectedVariantId),
  }));
}
