import { getCurrenciesForSymbol } from '../../money/currencySymbols';
import type { PageDocument } from '../document/pageDocument';
import { getAttribute, getMetaContent } from '../document/queryDocument';
import { extractMetaCurrency } from '../sources/extractMetaOffers';

/** Continues the word "currency" in `"currencyCode":"CAD"` or `currency = {"active":"CAD"`. */
const SCRIPT_CURRENCY_VALUE = /^(?:_?[cC]ode)?["']? ?[:=] ?(?:\{"active":)?["']([A-Z]{3})["']/;
const PATH_LOCALE = /^\/(?:[a-z]{2}[-_])?([a-z]{2})\//i;
const LOCALE_REGION = /[-_]([a-z]{2})$/i;

/** Country domains that are sold worldwide and say nothing about the shop's country. */
const GENERIC_DOMAINS = new Set(['co', 'bz']);
const REGIONS_BY_LANGUAGE = new Map(
  Object.entries({ da: 'dk', is: 'is', ja: 'jp', nb: 'no', no: 'no', sv: 'se', zh: 'cn' }),
);

/** Scripts that name several currencies belong to a currency switcher. */
function findScriptCurrency(document: PageDocument): string | null {
  const codes = document.currencyScripts
    .flatMap(script => script.split('currency', 20).slice(1))
    .flatMap(text => SCRIPT_CURRENCY_VALUE.exec(text)?.[1] ?? []);
  return new Set(codes).size === 1 ? (codes[0] ?? null) : null;
}

/** Lists the page's region codes, the most reliable first. */
function findRegions(document: PageDocument): string[] {
  const { hostname = '', pathname = '' } = document.url ?? {};
  const domain = hostname.slice(hostname.lastIndexOf('.') + 1);
  const locale = getAttribute(document.root, 'lang') ?? '';
  return [
    /(?:^|\.)amazon\.com$/.test(hostname) ? 'us' : undefined,
    GENERIC_DOMAINS.has(domain) ? undefined : domain,
    PATH_LOCALE.exec(pathname)?.[1],
    LOCALE_REGION.exec(locale)?.[1] ?? REGIONS_BY_LANGUAGE.get(locale),
    LOCALE_REGION.exec(getMetaContent(document, 'og:locale') ?? '')?.[1],
  ].flatMap(region => (region?.length === 2 ? region.toUpperCase() : []));
}

/**
 * Chooses among `candidates`, or among all currencies if it is empty, from what the rest of the
 * page says. `otherCodes` are the currencies of the page's other prices for the product.
 */
export function resolveCurrency(
  document: PageDocument,
  candidates: string[],
  otherCodes: string[],
): string | null {
  if (candidates.length === 1) {
    return candidates[0] ?? null;
  }
  const declaredCode = [...otherCodes, extractMetaCurrency(document), findScriptCurrency(document)]
    .map(code => getCurrenciesForSymbol(code ?? ''))
    .flatMap(codes => (codes.length === 1 ? codes : []))
    .find(code => candidates.length === 0 || candidates.includes(code));
  // An ISO 4217 code starts with the code of its country.
  const [regionalCode = null] = findRegions(document).flatMap(region =>
    candidates.filter(code => code.startsWith(region)),
  );
  return declaredCode ?? regionalCode;
}
