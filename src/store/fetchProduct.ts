import { upgradeToHttps } from '../domain/link/parseLink';
import { extractProduct, type ExtractedProduct } from '../domain/productPage/extractProduct';
import { createFailure, createSuccess, type Result } from '../domain/result';
import type { Services } from '../services/services';

export type ProductResult = Result<ExtractedProduct, 'offline' | 'unreadable'>;

/** Reads a product page, for Capture and for price checks alike. */
export async function fetchProduct(
  { connectivity, pageFetcher }: Services,
  url: string,
): Promise<ProductResult> {
  if (!(await connectivity.isOnline())) {
    return createFailure('offline');
  }
  const page = await pageFetcher.fetchPage(upgradeToHttps(url));
  if (!page.ok) {
    // Losing connectivity during the request is not counted as a page failure.
    return createFailure((await connectivity.isOnline()) ? 'unreadable' : 'offline');
  }
  return createSuccess(await extractProduct(page.value.html, page.value.url));
}
