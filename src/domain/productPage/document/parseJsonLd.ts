import { parseJson, readObjects, type JsonObject } from './json';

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
  return readObjects(parseJson(script) ?? parseJson(repairJson(script)))
    .flatMap(node => [node, ...readObjects(node['@graph'])])
    .flatMap(node => [node, ...readObjects(node.mainEntity ?? node.object)]);
}
