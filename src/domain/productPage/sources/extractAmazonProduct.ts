import type { PageDocument, PageElement } from '../document/pageDocument';
import { getAttribute, getText, getTextNodes } from '../document/queryDocument';
import { withLowConfidence, type PriceCandidate, type ProductData } from '../offers/offer';
import type { DisplayedPrice } from '../visible/displayedPrice';
import { findDisplayedPrices } from '../visible/findDisplayedPrices';

const AMAZON_HOSTNAME = /(?:^|\.)(?:(?:amazon|amzn)(?:\.com?)?\.[a-z]+|a\.co)$/;

/** Containers of the featured offer's price, in the desktop, mobile and older layouts. */
const FEATURED_PRICE_IDS = [
  'corePriceDisplay_desktop_feature_div',
  'corePriceDisplay_mobile_feature_div',
  'corePrice_feature_div',
  'corePrice_mobile_feature_div',
  'corePrice_desktop',
  'apex_desktop',
  'apex_mobile',
  'priceblock_dealprice',
  'priceblock_saleprice',
  'priceblock_ourprice',
  'price_inside_buybox',
  'newBuyBoxPrice',
  'kindle-price',
  'price',
];

/** Containers that can hold a used item's price or the lowest price of other sellers. */
const OTHER_PRICE_IDS = ['buybox', 'olp_feature_div', 'olpLinkWidget_feature_div'];

const TITLE_IDS = ['productTitle', 'ebooksProductTitle', 'title'];
const IMAGE_IDS = ['landingImage', 'main-image', 'imgBlkFront', 'ebooksImgBlkFront'];
const IMAGE_ATTRIBUTES = ['data-old-hires', 'data-a-hires', 'data-a-dynamic-image', 'src'];
/** The second half of "$10.00 - $20.00", which is shown until a size is chosen. */
const RANGE_END = / [-–] \D{0,4}\d[\d.,]*(?![\d.,]| ?%)/;
const IMAGE_HREF = /https?:[^"]+/;

function findElements(document: PageDocument, ids: string[]): PageElement[] {
  return ids.flatMap(id => document.elementsById.get(id) ?? []);
}

function findFirstPrice(document: PageDocument, ids: string[]): DisplayedPrice | null {
  for (const container of findElements(document, ids)) {
    const prices = findDisplayedPrices(getTextNodes(document, container), container);
    const price = prices.find(({ role }) => role === 'current');
    if (price !== undefined) {
      return price;
    }
  }
  return null;
}

function isOutOfStock(document: PageDocument): boolean {
  return document.elementsById.has('outOfStock');
}

function extractPrice(document: PageDocument): PriceCandidate | null {
  if (isOutOfStock(document)) {
    return null;
  }
  const featuredPrice = findFirstPrice(document, FEATURED_PRICE_IDS);
  if (featuredPrice !== null) {
    const isRange = RANGE_END.test(featuredPrice.followingText);
    return { ...featuredPrice, confidence: isRange ? 'low' : 'high' };
  }
  const otherPrice = findFirstPrice(document, OTHER_PRICE_IDS);
  return otherPrice && withLowConfidence(otherPrice);
}

export function isAmazonPage(document: PageDocument): boolean {
  return AMAZON_HOSTNAME.test(document.url?.hostname ?? '');
}

export function findAmazonHeading(document: PageDocument): PageElement | null {
  return findElements(document, TITLE_IDS)[0] ?? null;
}

/** Outside its price containers, an Amazon page shows only the prices of other items. */
export function hasAmazonPriceContainer(document: PageDocument): boolean {
  const containers = findElements(document, [...FEATURED_PRICE_IDS, ...OTHER_PRICE_IDS]);
  return isAmazonPage(document) && containers.length > 0;
}

/** Amazon publishes no structured price, but its element ids are the same in every country. */
export function extractAmazonProduct(document: PageDocument): ProductData {
  const heading = findAmazonHeading(document);
  // Search results and storefronts have no product title, and no item of their own.
  const isAvailable = heading !== null && !isOutOfStock(document);
  return {
    name: heading && getText(document, heading),
    imageHrefs: findElements(document, IMAGE_IDS).flatMap(image =>
      IMAGE_ATTRIBUTES.flatMap(name => getAttribute(image, name)?.match(IMAGE_HREF) ?? []),
    ),
    offers: [{ price: extractPrice(document), isAvailable, selectionScore: 0 }],
  };
}
