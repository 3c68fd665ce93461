import type { PageDocument } from '../document/pageDocument';
import { hasSameAmount, type ProductData } from '../offers/offer';
import { selectOffer, type OfferSelection } from '../offers/selectOffer';
import { extractMetaOffers, extractMetaPrices } from '../sources/extractMetaOffers';
import { extractShopifyOffers } from '../sources/extractShopifyOffers';
import { extractWooCommerceOffers } from '../sources/extractWooCommerceOffers';

/** Many themes describe only the default variant or a range, while the platform lists them all. */
function hasMoreVariantData(platform: OfferSelection, product: OfferSelection): boolean {
  if (platform.isVariantSelected) {
    return !product.isVariantSelected;
  }
  return product.offerCount === 1 && platform.price.confidence === 'low';
}

function isFormerPriceInMetaTags(document: PageDocument, { price }: OfferSelection): boolean {
  const [, ...formerPrices] = extractMetaPrices(document);
  return formerPrices.some(formerPrice => hasSameAmount(formerPrice, price));
}

/** Chooses among the machine-readable sources. `products` is in order of precedence. */
export function selectStructuredOffer(
  document: PageDocument,
  products: ProductData[],
): OfferSelection | null {
  const product = products.map(({ offers }) => selectOffer(offers)).find(Boolean);
  const platform =
    selectOffer(extractShopifyOffers(document)) ?? selectOffer(extractWooCommerceOffers(document));
  const meta = selectOffer(extractMetaOffers(document));
  if (!product) {
    return platform ?? meta;
  }
  if (platform !== null && hasMoreVariantData(platform, product)) {
    return platform;
  }
  return product.offerCount === 1 && isFormerPriceInMetaTags(document, product) ? meta : product;
}
