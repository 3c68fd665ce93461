import { readObjects, readString, readStrings, type JsonObject } from '../document/json';
import { decodeText } from '../document/queryDocument';

const PRODUCT_TYPE = /\b(?:individual)?product(?:group|model)?$/i;
const INLINE_TAG = /<\/?(?:b|br|em|i|p|span|strong|sub|sup)\b[^<>]*>/gi;

export function hasType(node: JsonObject, typePattern: RegExp): boolean {
  return readStrings(node['@type']).some(type => typePattern.test(type));
}

export function isProductNode(node: JsonObject): boolean {
  return hasType(node, PRODUCT_TYPE);
}

/** Decodes twice, because WordPress escapes names that already contain character references. */
export function readName(node: JsonObject): string | null {
  return decodeText(decodeText(readString(node.name) ?? '').replace(INLINE_TAG, ' ')) || null;
}

/** Returns the objects in `value`, with each bare `@id` reference replaced by its node. */
export function resolveNodes(value: unknown, graph: JsonObject[]): JsonObject[] {
  return readObjects(value).map(node => {
    const isReference = '@id' in node && Object.keys(node).every(key => key.startsWith('@'));
    return (isReference && graph.find(target => target['@id'] === node['@id'])) || node;
  });
}

export function readImageHrefs(node: JsonObject, graph: JsonObject[]): string[] {
  return [
    ...readStrings(node.image),
    ...resolveNodes(node.image, graph).flatMap(image => readStrings(image.contentUrl ?? image.url)),
  ];
}
