/** Returns null unless `address`, resolved against `baseUrl`, is a valid http or https URL. */
export function parseWebUrl(address: string, baseUrl?: string): URL | null {
  try {
    const url = new URL(address, baseUrl);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}
