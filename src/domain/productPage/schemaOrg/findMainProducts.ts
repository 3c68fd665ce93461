import { readObjects, readString, type JsonObject } from '../document/json';
import type { PageDocument, PageElement } from '../document/pageDocument';
import { getText } from '../document/queryDocument';
import { createAddressScorer } from './createAddressScorer';
import { getCoverage, getSimilarity, splitWords } from '../title/compareWords';
import { getPageTitles } from '../title/getPageTitles';
import { isProductNode, readName } from './schemaNode';

/** The share of a product's name that a page title must contain to be about that product. */
const MIN_NAME_COVERAGE = 0.75;

/** Tickets, books and courses have offers without being of the type `Product`. */
export function isPurchasable(node: JsonObject): boolean {
  return node.offers !== undefined || isProductNode(node);
}

/** Returns the nodes that best match the page's URL and titles. Several nodes are variants. */
export function findMatchingProducts(
  graph: JsonObject[],
  document: PageDocument,
  heading: PageElement | null,
): JsonObject[] {
  const products = graph.filter(isPurchasable);
  const headingText = heading === null ? '' : getText(document, heading);
  const titles = [...getPageTitles(document), headingText].map(splitWords);
  const scoreAddress = createAddressScorer(document.url);
  const scores = products.map(product => {
    const name = splitWords(readName(product) ?? '');
    const matchingTitles = titles.filter(title => getCoverage(name, title) >= MIN_NAME_COVERAGE);
    const address = readString(product.url ?? readObjects(product.offers)[0]?.url);
    const isAtPageUrl = isProductNode(product) && scoreAddress(address) > 0;
    return Number(isAtPageUrl) + getSimilarity(name, matchingTitles);
  });
  const maxScore = Math.max(...scores);
  return maxScore > 0 ? products.filter((_, index) => scores[index] === maxScore) : [];
}

/** Returns the product nodes if they all describe one product. Several products are a listing. */
export function findSoleProduct(graph: JsonObject[]): JsonObject[] {
  const products = graph.filter(isProductNode);
  return new Set(products.map(readName)).size === 1 ? products : [];
}
