import { parseJson, readObjects, type JsonObject } from './json';

/** Wix capitalizes these property names. */
const CAPITALIZED_PROPERTY = /"(?:Offers|Availability)"(?=\s*:)/g;

/** Removes what templates leave in: comment wrappers, raw line breaks and trailing commas. */
function repairJson(script: string): string {
  const json = script.replace(/<!\[CDATA\[|\]\]>/g, '');
  const endIndex = Math.max(json.lastIndexOf('}'), json.lastIndexOf(']')) + 1;
  return json
    .slice(json.search(/[[{]/), endIndex)
    .replace(/\s+/g, ' ')
    .replace(/, ?(?=[}\]])/g, '');
}

/** Returns the nodes that describe the page itself, without those nested in lists or reviews. */
export function parseJsonLd(script: string): JsonObject[] {
  const json = script.replace(CAPITALIZED_PROPERTY, name => name.toLowerCase());
  return readObjects(parseJson(json) ?? parseJson(repairJson(json)))
    .flatMap(node => [node, ...readObjects(node['@graph'])])
    .flatMap(node => [node, ...readObjects(node.mainEntity ?? node.object)]);
}
