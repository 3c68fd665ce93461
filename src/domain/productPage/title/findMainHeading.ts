import type { PageDocument, PageElement } from '../document/pageDocument';
import { getText } from '../document/queryDocument';
import { findAmazonHeading, isAmazonPage } from '../sources/extractAmazonProduct';
import { getSimilarity, splitWords } from './compareWords';
import { getPageTitles, getShop } from './getPageTitles';
import { isShopName } from './removeShopName';

const MIN_H1_SIMILARITY = 0.2;
const MIN_H2_SIMILARITY = 0.6;
const MAX_SEARCHED_NODE_COUNT = 1500;

/** Finds the title in a page that styles an ordinary element as its heading. */
function findTitleElement(document: PageDocument, titles: string[]): PageElement | undefined {
  return document.textNodes.slice(0, MAX_SEARCHED_NODE_COUNT).find(({ rawText, parent }) => {
    return parent.name !== 'a' && titles.includes(rawText.trim());
  })?.parent;
}

/** Finds the heading that names the page's subject, among logos, banners and section titles. */
export function findMainHeading(document: PageDocument): PageElement | null {
  if (isAmazonPage(document)) {
    return findAmazonHeading(document);
  }
  const titles = getPageTitles(document);
  const references = [...titles, document.url?.pathname ?? ''].map(splitWords);
  const shop = getShop(document);
  const rankedHeadings = document.headings
    .map(element => {
      const text = getText(document, element);
      return { element, text, similarity: getSimilarity(splitWords(text), references) };
    })
    .sort((first, second) => second.similarity - first.similarity);
  const findHeading = (name: string, minSimilarity: number): PageElement | undefined =>
    rankedHeadings.find(
      ({ element, text, similarity }) =>
        element.name === name && similarity >= minSimilarity && text && !isShopName(text, shop),
    )?.element;
  return (
    findHeading('h1', MIN_H1_SIMILARITY) ??
    findHeading('h2', MIN_H2_SIMILARITY) ??
    findTitleElement(document, titles) ??
    findHeading('h1', 0) ??
    null
  );
}
