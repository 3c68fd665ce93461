import type { PageDocument, PageElement } from '../document/pageDocument';
import { getText } from '../document/queryDocument';
import { getSimilarity, splitWords } from './compareWords';
import { getPageTitles, getShop } from './getPageTitles';
import { isShopName } from './removeShopName';

/** An `<h2>` must be this much more similar to the page's title than every `<h1>`. */
const H2_PENALTY = 0.5;
const MIN_NAME_SIMILARITY = 0.6;

/** Finds the heading that names the page's subject, among logos, banners and section titles. */
export function findMainHeading(document: PageDocument): PageElement | null {
  const titles = getPageTitles(document).map(splitWords);
  const shop = getShop(document);
  const mainHeading = document.headings
    .map(element => {
      const text = getText(document, element);
      const penalty = element.name === 'h2' ? H2_PENALTY : 0;
      return { element, text, score: getSimilarity(splitWords(text), titles) - penalty };
    })
    .sort((first, second) => second.score - first.score)
    .find(({ text, score }) => score >= 0 && text !== '' && !isShopName(text, shop));
  return mainHeading?.element ?? null;
}

export function isHeadingOf(document: PageDocument, heading: PageElement, name: string): boolean {
  const headingWords = splitWords(getText(document, heading));
  return getSimilarity(splitWords(name), [headingWords]) >= MIN_NAME_SIMILARITY;
}
