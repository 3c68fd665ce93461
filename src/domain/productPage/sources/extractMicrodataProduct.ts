import type { JsonObject } from '../document/json';
import type { PageDocument, PageElement } from '../document/pageDocument';
import { containsElement } from '../document/queryDocument';
import type { ProductData } from '../offers/offer';
import { findMainProducts } from '../schemaOrg/findMainProducts';
import { readMicrodataItems } from '../schemaOrg/readMicrodataItems';
import { readSchemaProduct } from '../schemaOrg/readSchemaProduct';
import { hasType, isProductNode } from '../schemaOrg/schemaNode';

const OFFER_TYPE = /\b(?:aggregate)?offer$/i;

function findProducts(
  items: Map<PageElement, JsonObject>,
  document: PageDocument,
  heading: PageElement | null,
): JsonObject[] {
  const enclosingProduct = [...items]
    .filter(([element, item]) => isProductNode(item) && containsElement(element, heading))
    .pop()?.[1];
  if (enclosingProduct !== undefined) {
    // The heading supplies the title: a wide scope also collects brand and breadcrumb names.
    return [{ ...enclosingProduct, name: null }];
  }
  return findMainProducts([...items.values()], document, heading);
}

/** Unbalanced tags often end a product's scope before its offer. */
function findDetachedOffer(graph: JsonObject[]): JsonObject | undefined {
  const offers = graph.filter(item => hasType(item, OFFER_TYPE));
  const isDetached = offers.length === 1 && graph.every(item => item.offers === undefined);
  return isDetached ? offers[0] : undefined;
}

export function extractMicrodataProduct(
  document: PageDocument,
  heading: PageElement | null,
): ProductData | null {
  const items = readMicrodataItems(document);
  if (items.size === 0) {
    return null;
  }
  const products = findProducts(items, document, heading);
  const offers = findDetachedOffer([...items.values()]);
  return readSchemaProduct(offers ? [{ ...products[0], offers }] : products, [], document.url);
}
