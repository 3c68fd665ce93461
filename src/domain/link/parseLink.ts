import { removeInvisibleCharacters } from '../text/removeInvisibleCharacters';

export const MAX_URL_LENGTH = 4096;

/** Any scheme. `shop.example:8443` has a port, not a scheme. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const WEB_SCHEME = /^https?:\/\//i;
const DOTTED_HOST_NAME = /^[^.]+(\.[^.]+)+\.?$/;

export function isWebUrl(url: string): boolean {
  return WEB_SCHEME.test(url);
}

export function parseUrl(url: string, baseUrl?: string): URL | null {
  try {
    return new URL(url, baseUrl);
  } catch {
    return null;
  }
}

/** Returns the `http` or `https` URL that `text` spells, with or without its scheme, or null. */
export function parseLink(text: string): string | null {
  const trimmedText = removeInvisibleCharacters(text).trim();
  // Without the letter test, the URL parser would read "39.99" as an IPv4 address.
  if (trimmedText.length > MAX_URL_LENGTH || !/[a-z]/i.test(trimmedText)) {
    return null;
  }
  const url = parseUrl(SCHEME.test(trimmedText) ? trimmedText : `https://${trimmedText}`);
  const isValid =
    url !== null &&
    isWebUrl(url.href) &&
    url.username === '' &&
    url.password === '' &&
    DOTTED_HOST_NAME.test(url.hostname) &&
    url.href.length <= MAX_URL_LENGTH;
  return isValid ? url.href : null;
}

/** Release builds on both platforms block plain HTTP. */
export function upgradeToHttps(url: string): string {
  return url.replace(/^http:/i, 'https:');
}

export function getDisplayHost(url: string): string {
  return parseUrl(url)?.hostname.replace(/^(www|m)\./, '') ?? '';
}
