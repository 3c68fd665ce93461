import type { PageDocument } from './document/pageDocument';
import { getMetaContent } from './document/queryDocument';
import { hasType } from './schemaOrg/schemaNode';

export type PageType = 'product' | 'listing' | 'article' | 'unknown';

const PRODUCT_OPEN_GRAPH_TYPE = /(?:product|item)$/i;
const PRODUCT_PATH = /\/(?:products?|produ[ck]t[eo]?|produit|p|dp|ip|itm|item|listing)\/./i;
const LISTING_SCHEMA_TYPE = /(?:CollectionPage|SearchResultsPage)$/i;
const LISTING_PATH = /\/(?:collections?|(?:product-)?(?:category|tag)|categories|search)(?:\/|$)/i;
const ARTICLE_SCHEMA_TYPE = /(?:Article|Posting)$/i;
const ARTICLE_PATH = /\/(?:blogs?|news|20\d\d\/\d\d)\//i;

export function hasProductOpenGraphType(document: PageDocument): boolean {
  return PRODUCT_OPEN_GRAPH_TYPE.test(getMetaContent(document, 'og:type') ?? '');
}

/** Classifies a page by what it declares about itself and by its path. */
export function classifyPage(document: PageDocument): PageType {
  const openGraphType = getMetaContent(document, 'og:type') ?? '';
  const path = document.url?.pathname ?? '';
  const declaresType = (type: RegExp): boolean =>
    document.jsonLdNodes.some(node => hasType(node, type));

  if (hasProductOpenGraphType(document)) {
    return 'product';
  }
  if (openGraphType === 'product.group' || declaresType(LISTING_SCHEMA_TYPE)) {
    return 'listing';
  }
  // An `og:type` of "article" says nothing: WordPress plugins put it on product pages too.
  if (declaresType(ARTICLE_SCHEMA_TYPE) || ARTICLE_PATH.test(path)) {
    return 'article';
  }
  if (PRODUCT_PATH.test(path)) {
    return 'product';
  }
  return LISTING_PATH.test(path) ? 'listing' : 'unknown';
}
