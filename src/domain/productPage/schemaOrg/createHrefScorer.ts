const ORIGIN = /^(?:https?:)?\/\/[^/]*/;

/** Splits by hand, because the phone's `URL` polyfill is too slow for hundreds of variants. */
function splitHref(href: string): { slug: string | null; parameters: string[] } {
  const [path = '', ...parameters] = href.toLowerCase().split(/&amp;|[?&#]/);
  const slug = path.replace(ORIGIN, '').split('/').filter(Boolean).pop() ?? '';
  return { slug: path === '' ? null : slug, parameters };
}

/**
 * Returns a function that scores how closely an href matches `pageUrl`: 0 for another page, and
 * otherwise 1 plus the number of shared parameters. Only the last path segment is compared, as a
 * product also appears under collection and language prefixes.
 */
export function createHrefScorer(pageUrl: URL | null): (href: string | null) => number {
  const page = splitHref(pageUrl?.href ?? '');
  return href => {
    if (href === null) {
      return 0;
    }
    const { slug, parameters } = splitHref(href);
    const sharedCount = parameters.filter(parameter => page.parameters.includes(parameter)).length;
    return slug === null || slug === page.slug ? 1 + sharedCount : 0;
  };
}
