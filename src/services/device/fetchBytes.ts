import { createFailure, createSuccess, type Result } from '../../domain/result';
import { FETCH_TIMEOUT_MS, MAX_RESPONSE_BYTES, type PageFetchError } from '../pageFetcher.service';

// Many shops refuse the default User-Agent, which would also disclose the app's name.
const MOBILE_BROWSER_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 ' +
  '(KHTML, like Gecko) Version/26.0 Mobile/15E148 Safari/604.1';

export interface ResourceType {
  acceptHeader: string;
  contentTypePattern: RegExp;
}

interface FetchedBytes {
  bytes: ArrayBuffer;
  contentType: string;
  /** The URL after redirects. */
  url: string;
}

/** Downloads `url` without cookies, within the timeout and the size limit. Never rejects. */
export async function fetchBytes(
  url: string,
  { acceptHeader, contentTypePattern }: ResourceType,
): Promise<Result<FetchedBytes, PageFetchError>> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), FETCH_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      credentials: 'omit',
      headers: { Accept: acceptHeader, 'User-Agent': MOBILE_BROWSER_USER_AGENT },
      signal: controller.signal,
    });
    if (!response.ok) {
      return createFailure('httpStatus');
    }
    const contentType = response.headers.get('Content-Type') ?? '';
    if (!contentTypePattern.test(contentType)) {
      return createFailure('contentType');
    }
    // A blob's bytes stay in native memory, so an oversized body never reaches the JavaScript heap.
    const blob = await response.blob();
    if (blob.size > MAX_RESPONSE_BYTES) {
      return createFailure('tooLarge');
    }
    // React Native's Blob has no arrayBuffer().
    const bytes = await new Response(blob).arrayBuffer();
    return createSuccess({ bytes, contentType, url: response.url });
  } catch {
    return createFailure(controller.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timeoutId);
  }
}
