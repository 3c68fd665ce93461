import type { Hold } from '../../src/domain/hold/hold';
import { buildHold } from './builders';
import { buildOffer, buildProductJsonLd, PRODUCT_URL } from './productPages';

/** A waiting hold of $100.00 that links to `PRODUCT_URL` and has its price alert on. */
export function buildWatchedHold(overrides: Partial<Hold> = {}) {
  return buildHold({ price: 10_000, url: PRODUCT_URL, priceAlertOn: true, ...overrides });
}

export function buildPricePage(price: string, offerOverrides = {}) {
  return buildProductJsonLd({ offers: buildOffer(price, offerOverrides) });
}

/** Options of a Plus user with `holdCount` watched holds whose pages all list $80.00. */
export function buildPriceDropOptions(holdCount: number, deviceOverrides = {}) {
  const holds = Array.from({ length: holdCount }, (_, index) =>
    buildWatchedHold({ url: `${PRODUCT_URL}-${index}` }),
  );
  const pageHtmlByUrl = Object.fromEntries(holds.map(({ url }) => [url, buildPricePage('80.00')]));
  return { holds, settings: { isPlus: true }, device: { pageHtmlByUrl, ...deviceOverrides } };
}
