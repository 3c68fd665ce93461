import { decodeHTMLAttribute } from 'entities/decode';

import { parseJson, readObjects, readString } from '../document/json';
import type { PageDocument } from '../document/pageDocument';
import type { Offer } from '../offers/offer';
import { parseOfferPrice } from '../offers/parseOfferPrice';

const VARIATIONS_ATTRIBUTE = 'data-product_variations';
const MAX_VARIATIONS_LENGTH = 128 * 1024;

/** Reads the variations that WooCommerce embeds in the cart form of a variable product. */
export function extractWooCommerceOffers(document: PageDocument): Offer[] {
  const { url } = document;
  // Related products can have such forms too, so only a URL that names a variation identifies one.
  if (!url?.search.includes('attribute_')) {
    return [];
  }
  const rawJson = document.forms.map(form => form.attributes[VARIATIONS_ATTRIBUTE]).find(Boolean);
  if (rawJson === undefined || rawJson.length > MAX_VARIATIONS_LENGTH) {
    return [];
  }
  return readObjects(parseJson(decodeHTMLAttribute(rawJson))).map(variation => {
    const options = Object.entries(readObjects(variation.attributes)[0] ?? {});
    return {
      price: parseOfferPrice(variation.display_price, null),
      isAvailable: variation.is_in_stock !== false,
      selectionScore: options.filter(([name, value]) => url.searchParams.get(name) === value)
        .length,
      imageHref: readString(readObjects(variation.image)[0]?.src) ?? undefined,
    };
  });
}
