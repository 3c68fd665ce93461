import type { Result } from '../domain/result';

export const FETCH_TIMEOUT_MS = 10_000;
export const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;

interface FetchedPage {
  html: string;
  /** The URL after redirects. */
  url: string;
}

export type PageFetchError = 'network' | 'timeout' | 'httpStatus' | 'contentType' | 'tooLarge';

export interface PageFetcher {
  /** Sends no cookies and follows redirects. Never rejects. */
  fetchPage(url: string): Promise<Result<FetchedPage, PageFetchError>>;
}
