import { MAX_LIST_LENGTH, readObjects, readString, type JsonObject } from '../document/json';
import { withLowConfidence, type Offer, type PriceCandidate } from '../offers/offer';
import { parseOfferPrice } from '../offers/parseOfferPrice';
import { createHrefScorer } from './createHrefScorer';
import { hasType, readImageHrefs, resolveNodes } from './schemaNode';

const UNAVAILABLE = /out ?of ?stock|sold ?out|discontinued/i;
const DISCONTINUED = /discontinued/i;
const NON_CURRENT_PRICE_TYPE = /list|strikethrough|msrp|srp|minimumadvertised|regular/i;
const CHARGE_TYPE = /ChargeSpecification$/i;

function isCurrentPriceSpecification(specification: JsonObject): boolean {
  return (
    !NON_CURRENT_PRICE_TYPE.test(readString(specification.priceType) ?? '') &&
    !hasType(specification, CHARGE_TYPE) &&
    specification.validForMemberTier === undefined &&
    specification.priceComponentType === undefined
  );
}

function readPrice(node: JsonObject, offer: JsonObject): PriceCandidate | null {
  return parseOfferPrice(node.price, node.priceCurrency ?? offer.priceCurrency);
}

function readSinglePrice(offer: JsonObject): PriceCandidate | null {
  const specifications = readObjects(offer.priceSpecification).filter(isCurrentPriceSpecification);
  // A reference quantity marks a unit price, unless no other price is given.
  const specification =
    specifications.find(({ referenceQuantity }) => referenceQuantity === undefined) ??
    specifications[0] ??
    {};
  return readPrice(offer, specification) ?? readPrice(specification, offer);
}

/** An `AggregateOffer` stands for two offers, at its lowest and its highest price. */
function readPrices(offer: JsonObject): (PriceCandidate | null)[] {
  if (DISCONTINUED.test(readString(offer.availability) ?? '')) {
    return [null];
  }
  const price = readSinglePrice(offer);
  if (offer.lowPrice === undefined) {
    return [price];
  }
  const lowPrice = price ?? parseOfferPrice(offer.lowPrice, offer.priceCurrency);
  const highPrice = parseOfferPrice(offer.highPrice, offer.priceCurrency);
  const isOpenRange = highPrice === null && Number(readString(offer.offerCount)) !== 1;
  return [lowPrice && isOpenRange ? withLowConfidence(lowPrice) : lowPrice, highPrice];
}

function findOfferNodes(product: JsonObject, graph: JsonObject[]): JsonObject[] {
  if (product.offers === undefined) {
    return product.price === undefined ? [] : [product];
  }
  return resolveNodes(product.offers, graph).flatMap((offer): JsonObject[] => {
    const nestedOffers = resolveNodes(offer.offers, graph);
    return nestedOffers.length === 0
      ? [offer]
      : nestedOffers.map(nestedOffer => ({ priceCurrency: offer.priceCurrency, ...nestedOffer }));
  });
}

/** A group's own offer only summarizes those of its variants. */
function findVariantNodes(product: JsonObject, graph: JsonObject[]): JsonObject[] {
  const variants = resolveNodes(product.hasVariant, graph);
  return variants.some(variant => variant.offers !== undefined) ? variants : [product];
}

/** Lists the offers of `products` and of their variants. */
export function readSchemaOffers(
  products: JsonObject[],
  graph: JsonObject[],
  pageUrl: URL | null,
): Offer[] {
  const scoreHref = createHrefScorer(pageUrl);
  const urlValues = new Set<string | null>(pageUrl?.href.split(/[/?&=#]/));
  return products
    .flatMap(product => findVariantNodes(product, graph))
    .slice(0, MAX_LIST_LENGTH)
    .flatMap(variant => findOfferNodes(variant, graph).map(offer => ({ variant, offer })))
    .slice(0, MAX_LIST_LENGTH)
    .flatMap(({ variant, offer }) => {
      const isSkuInUrl = urlValues.has(readString(offer.sku ?? variant.sku));
      const hrefScore = scoreHref(readString(offer.url)) + scoreHref(readString(variant.url));
      const details = {
        isAvailable: !UNAVAILABLE.test(readString(offer.availability) ?? ''),
        selectionScore: hrefScore + Number(isSkuInUrl),
        imageHref: products.includes(variant) ? undefined : readImageHrefs(variant, graph)[0],
      };
      return readPrices(offer).map(price => ({ price, ...details }));
    });
}
