import type { Hold } from '../hold/hold';
import { isActiveHold } from '../hold/holdStatus';
import { getDisplayHost, parseUrl } from './parseLink';

const TRACKING_PARAMETER =
  /^(utm_.*|mc_.*|pd_rd_.*|pf_rd_.*|gad_.*|.*clid|[gw]braid|igsh(id)?|srsltid|ref_?|si|spm|tag|_ga|_gl)$/i;
const AMAZON_PRODUCT_URL =
  /^https?:\/\/(?:[^/]+\.)?amazon\.[a-z.]+\/(?:[^/?#]+\/)?(?:dp|gp\/product|gp\/aw\/d)\/(\w{10})\b/;

/** A single-page shop names the product in a fragment such as `#/product/1`. */
const FRAGMENT_ROUTE = /#[!/].+/;

/** Finds an active hold, or else a skipped one, that links to the same product page as `url`. */
export function findHoldWithLink(holds: Hold[], url: string): Hold | null {
  const pageKey = getPageKey(url);
  const [host, path] = [getDisplayHost(url), getAsin(url) ?? getPagePath(url)];
  const matchingHolds = holds.filter(
    hold =>
      hold.status !== 'bought' &&
      // Parsing is slow on Hermes, so substring tests rule out most holds first.
      hold.url?.includes(host) &&
      hold.url.includes(path) &&
      getPageKey(hold.url) === pageKey,
  );
  return matchingHolds.find(isActiveHold) ?? matchingHolds.at(-1) ?? null;
}

/** Amazon links to one product differ in their slug and search parameters, but share its ASIN. */
function getAsin(url: string): string | null {
  return AMAZON_PRODUCT_URL.exec(url)?.[1] ?? null;
}

function getPagePath(url: string): string {
  return parseUrl(url)?.pathname.replace(/\/(ref=[^/]*)?$/, '') ?? '';
}

function getPageKey(url: string): string {
  const asin = getAsin(url);
  if (asin !== null) {
    return `${getDisplayHost(url)}/${asin}`;
  }
  const parameters = [...(parseUrl(url)?.searchParams ?? [])]
    .filter(([name]) => !TRACKING_PARAMETER.test(name))
    .map(parameter => parameter.join('='))
    .sort();
  const route = FRAGMENT_ROUTE.exec(url)?.[0] ?? '';
  return `${getDisplayHost(url)}${getPagePath(url)}?${parameters.join('&')}${route}`;
}
