import type { PageDocument, PageElement } from '../document/pageDocument';
import { decodeText, getText, getTextNodes } from '../document/queryDocument';
import { getCoverage, getSimilarity, splitWords } from './compareWords';
import { getPageTitles, getShop } from './getPageTitles';
import { removeShopName } from './removeShopName';

const MIN_HEADING_COVERAGE = 0.6;

/** A heading can also hold badges and buttons, so one of its text nodes may match better. */
function findHeadingTitle(document: PageDocument, heading: PageElement): string | undefined {
  const titles = getPageTitles(document).map(splitWords);
  const nodeTexts = getTextNodes(document, heading).map(node => decodeText(node.rawText));
  return [getText(document, heading), ...nodeTexts]
    .map(text => ({ text, words: splitWords(text) }))
    .filter(({ words }) => titles.some(title => getCoverage(words, title) >= MIN_HEADING_COVERAGE))
    .map(({ text, words }) => ({ text, similarity: getSimilarity(words, titles) }))
    .sort((first, second) => second.similarity - first.similarity)[0]?.text;
}

/** Prefers the product's own name to page titles, which are written for search engines. */
export function selectTitle(
  document: PageDocument,
  heading: PageElement | null,
  productName: string | undefined,
  hasPrice: boolean,
): string | null {
  if (productName !== undefined) {
    return removeShopName(productName, getShop(document));
  }
  const [pageTitle = null] = getPageTitles(document);
  if (heading === null) {
    return pageTitle;
  }
  // Some shops use one page title everywhere. A heading with a price beside it names the product.
  const fallbackTitle = hasPrice || pageTitle === null ? getText(document, heading) : pageTitle;
  return findHeadingTitle(document, heading) ?? (fallbackTitle || null);
}
