import { readObjects, readString, type JsonObject } from '../document/json';
import type { PageDocument, PageElement } from '../document/pageDocument';
import { getText } from '../document/queryDocument';
import { createHrefScorer } from './createHrefScorer';
import { getCoverage, getSimilarity, splitWords, type WordSet } from '../title/compareWords';
import { getPageTitles } from '../title/getPageTitles';
import { isProductNode, readName } from './schemaNode';

/** The share of a product's name that a page title must contain to be about that product. */
const MIN_NAME_COVERAGE = 0.75;
const MIN_SOLE_NAME_SIMILARITY = 0.25;

/** Tickets, books and courses have offers without being of the type `Product`. */
function isPurchasable(node: JsonObject): boolean {
  return node.offers !== undefined || isProductNode(node);
}

function readHref(product: JsonObject): string | null {
  return readString(product.url ?? readObjects(product.offers)[0]?.url);
}

function findMatchingProducts(
  products: JsonObject[],
  titles: WordSet[],
  pageUrl: URL | null,
): JsonObject[] {
  const scoreHref = createHrefScorer(pageUrl);
  const matches = products.map(product => {
    const name = readName(product);
    const words = splitWords(name ?? '');
    const matchingTitles = titles.filter(title => getCoverage(words, title) >= MIN_NAME_COVERAGE);

    const isAtPageUrl = isProductNode(product) && scoreHref(readHref(product)) > 0;
    return { product, name, score: Number(isAtPageUrl) + getSimilarity(words, matchingTitles) };
  });
  const maxScore = Math.max(...matches.map(({ score }) => score));
  // A review widget repeats the product without its offers, and may be the better match.
  const bestNames = new Set(
    matches.filter(({ score }) => score === maxScore).map(({ name }) => name),
  );
  return matches
    .filter(({ name, score }) => score > 0 && bestNames.has(name))
    .map(({ product }) => product);
}

/** Returns the nodes that describe the page's main product. Several nodes are its variants. */
export function findMainProducts(
  graph: JsonObject[],
  document: PageDocument,
  heading: PageElement | null,
): JsonObject[] {
  const purchasableNodes = graph.filter(isPurchasable);
  if (purchasableNodes.length === 0) {
    return [];
  }
  const headingText = heading === null ? '' : getText(document, heading);
  const titles = [...getPageTitles(document), headingText].map(splitWords);
  const matchingProducts = findMatchingProducts(purchasableNodes, titles, document.url);
  if (matchingProducts.length > 0) {
    return matchingProducts;
  }
  // A page's only product is its main one, unless its name or href points to another page.
  const products = purchasableNodes.filter(isProductNode);
  const [name, ...otherNames] = new Set(products.map(readName));
  const isUnrelated =
    heading !== null &&
    name &&
    (products.some(readHref) || getSimilarity(splitWords(name), titles) < MIN_SOLE_NAME_SIMILARITY);
  return otherNames.length > 0 || isUnrelated ? [] : products;
}
