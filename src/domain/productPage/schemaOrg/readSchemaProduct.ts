import { readObjects, type JsonObject } from '../document/json';
import type { ProductData } from '../offers/offer';
import { readSchemaOffers } from './readSchemaOffers';
import { readImageHrefs, readName } from './schemaNode';

function isVariantOf(node: JsonObject, group: JsonObject): boolean {
  const parentId = readObjects(node.isVariantOf)[0]?.['@id'];
  const groupId = node.inProductGroupWithID;
  return (
    (parentId !== undefined && parentId === group['@id']) ||
    (groupId !== undefined && groupId === group.productGroupID)
  );
}

/** Merges the nodes that describe the main product, and the variants that refer to it. */
export function readSchemaProduct(
  products: JsonObject[],
  graph: JsonObject[],
  pageUrl: URL | null,
): ProductData | null {
  const [product] = products;
  if (product === undefined) {
    return null;
  }
  const variants = graph.filter(node => isVariantOf(node, product) && !products.includes(node));
  const productWithImage = products.find(({ image }) => image !== undefined);
  return {
    name: readName(product),
    imageHrefs: readImageHrefs(
      productWithImage ?? readObjects(product.hasVariant)[0] ?? product,
      graph,
    ),
    offers: readSchemaOffers([...products, ...variants], graph, pageUrl),
  };
}
