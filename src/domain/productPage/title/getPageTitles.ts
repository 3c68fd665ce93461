import type { PageDocument } from '../document/pageDocument';
import { decodeText, getMetaContent } from '../document/queryDocument';
import { isShopName, removeShopSuffix, type Shop } from './removeShopName';

export function getShop(document: PageDocument): Shop {
  return {
    hostname: document.url?.hostname ?? '',
    siteName: getMetaContent(document, 'og:site_name'),
  };
}

/** Returns the titles in the page's head, without the shop's name. */
export function getPageTitles(document: PageDocument): string[] {
  const shop = getShop(document);
  const socialTitle =
    getMetaContent(document, 'og:title') ?? getMetaContent(document, 'twitter:title');
  return [socialTitle ?? '', document.rawTitle]
    .map(title => removeShopSuffix(decodeText(title), shop))
    .filter(title => title !== '' && !isShopName(title, shop));
}
