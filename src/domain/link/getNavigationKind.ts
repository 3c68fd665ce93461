import { isWebUrl } from './parseLink';

/** Checkout pages build their frames on these. */
const BLANK_DOCUMENT_URL = /^about:(blank|srcdoc)$/;
const IN_PAGE_SCHEME = /^(about|blob|data|file|javascript):/i;

/** Classifies a navigation in the in-app browser, which loads only a `page`. */
export function getNavigationKind(url: string): 'page' | 'otherApp' | 'unsupported' {
  if (isWebUrl(url) || BLANK_DOCUMENT_URL.test(url)) {
    return 'page';
  }
  return IN_PAGE_SCHEME.test(url) ? 'unsupported' : 'otherApp';
}
