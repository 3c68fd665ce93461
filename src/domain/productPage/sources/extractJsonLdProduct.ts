import type { PageDocument, PageElement } from '../document/pageDocument';
import type { ProductData } from '../offers/offer';
import { findMainProducts } from '../schemaOrg/findMainProducts';
import { readSchemaProduct } from '../schemaOrg/readSchemaProduct';

export function extractJsonLdProduct(
  document: PageDocument,
  heading: PageElement | null,
): ProductData | null {
  const graph = document.jsonLdNodes;
  return readSchemaProduct(findMainProducts(graph, document, heading), graph, document.url);
}
