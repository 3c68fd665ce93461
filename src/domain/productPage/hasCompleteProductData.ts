import type { JsonObject } from './document/json';
import type { PageDocument, PageElement } from './document/pageDocument';
import { getText } from './document/queryDocument';
import { findMainProducts } from './schemaOrg/findMainProducts';
import { readName } from './schemaOrg/schemaNode';
import { extractAmazonProduct, isAmazonPage } from './sources/extractAmazonProduct';
import { getCoverage, splitWords } from './title/compareWords';
import { findMainHeading } from './title/findMainHeading';
import { getPageTitles } from './title/getPageTitles';
import { isProductSectionParsed } from './visible/productSection';

function isCompleteProduct({ hasVariant, image, offers }: JsonObject): boolean {
  return hasVariant !== undefined || (offers !== undefined && image !== undefined);
}

/** A name that only resembles the heading can be that of an accessory. */
function hasExactName(product: JsonObject, document: PageDocument, heading: PageElement): boolean {
  const nameWords = splitWords(readName(product) ?? '');
  const headingWords = splitWords(getText(document, heading));
  const titles = [headingWords, ...getPageTitles(document).map(splitWords)];
  return (
    getCoverage(headingWords, nameWords) === 1 &&
    titles.some(title => getCoverage(nameWords, title) === 1)
  );
}

function isAmazonProductComplete(document: PageDocument): boolean {
  const { imageHrefs, offers } = extractAmazonProduct(document);
  return (
    imageHrefs.length > 0 &&
    offers.some(offer => !offer.isAvailable || offer.price?.confidence === 'high')
  );
}

/** Returns whether the part parsed so far holds everything about the page's product. */
export function hasCompleteProductData(document: PageDocument): boolean {
  if (!isAmazonPage(document) && !document.jsonLdNodes.some(isCompleteProduct)) {
    return false;
  }
  const heading = document.headings.length === 0 ? null : findMainHeading(document);
  if (heading === null || !isProductSectionParsed(document, heading)) {
    return false;
  }
  if (isAmazonPage(document)) {
    return isAmazonProductComplete(document);
  }
  const product = findMainProducts(document.jsonLdNodes, document, heading).find(isCompleteProduct);
  return heading.name === 'h1' && product !== undefined && hasExactName(product, document, heading);
}
