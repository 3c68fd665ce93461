import type { PageDocument, PageElement } from '../document/pageDocument';
import type { ProductData } from '../offers/offer';
import { findMatchingProducts, findSoleProduct } from '../schemaOrg/findMainProducts';
import { readSchemaProduct } from '../schemaOrg/readSchemaProduct';
import { getPageTitles } from '../title/getPageTitles';

export function extractJsonLdProduct(
  document: PageDocument,
  heading: PageElement | null,
): ProductData | null {
  const graph = document.jsonLdNodes;
  const matchingProducts = findMatchingProducts(graph, document, heading);
  if (matchingProducts.length > 0) {
    return readSchemaProduct(matchingProducts, graph, document.url);
  }
  const soleProduct = readSchemaProduct(findSoleProduct(graph), graph, document.url);
  const isUntitledPage = heading === null && getPageTitles(document).length === 0;
  return soleProduct && { ...soleProduct, isPageSubject: isUntitledPage };
}
