import type { Hold } from '../hold/hold';
import { isActiveHold } from '../hold/holdStatus';
import { getDisplayHost, parseUrl } from './parseLink';

const TRACKING_PARAMETER =
  /^(utm_.*|mc_.*|pd_rd_.*|pf_rd_.*|gad_.*|.*clid|[gw]braid|igsh(id)?|srsltid|ref_?|si|spm|tag|_ga|_gl)$/i;

/** Finds an active hold, or else a skipped one, that links to the same product page as `url`. */
export function findHoldWithLink(holds: Hold[], url: string): Hold | null {
  const pageKey = getPageKey(url);
  const [host, path] = [getDisplayHost(url), getPagePath(url)];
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

function getPagePath(url: string): string {
  return parseUrl(url)?.pathname.replace(/\/(ref=[^/]*)?$/, '') ?? '';
}

function getPageKey(url: string): string {
  const parameters = [...(parseUrl(url)?.searchParams ?? [])]
    .filter(([name]) => !TRACKING_PARAMETER.test(name))
    .map(parameter => parameter.join('='))
    .sort();
  return `${getDisplayHost(url)}${getPagePath(url)}?${parameters.join('&')}`;
}
