import type { Category, Hold } from '../../src/domain/hold/hold';
import { getDayStart } from '../../src/domain/time/calendar';
import { HOUR_MS } from '../../src/domain/time/duration';
import { buildBoughtHold, buildSkippedHold } from '../../test/support/builders';

const ITEMS: [title: string, priceMinor: number, category: Category | null, note?: string][] = [
  ['Wool overshirt', 7400, 'clothes'],
  ['Baking cookbook', 2800, null, 'Saw it at the market #books'],
  ['Mechanical keyboard', 12_900, 'tech', 'The old one still works'],
  ['Linen duvet cover', 8950, 'home'],
  ['Retro sneakers', 11_000, 'clothes'],
  ['Vitamin C serum', 3200, 'beauty'],
  ['Smart speaker', 9900, 'tech'],
  ['Watercolor set', 4550, 'hobbies', 'For the weekend class'],
  ['Rain jacket', 14_500, 'clothes'],
  ['Tasting box', 3600, 'food'],
  ['Ceramic planter', 2400, 'home'],
  ['Packing cubes', 3499, 'travel'],
  ['Denim jacket', 6800, 'clothes'],
];

/** Most temptations come in the evening. */
const CAPTURE_HOURS = [21, 22, 13, 20, 8, 21, 19, 23, 16, 20, 12];
const LATEST_DECISION_DAY_OFFSET = -6;

/** Returns `holdCount` decided holds, oldest first, denser toward the end of `dayCount` days. */
export function buildSampleHistory(holdCount: number, dayCount: number, nowMs: number): Hold[] {
  const items = Array.from({ length: Math.ceil(holdCount / ITEMS.length) }, () => ITEMS).flat();
  return items.slice(0, holdCount).map(([title, price, category, note = null], index) => {
    const age = ((holdCount - 1 - index) / holdCount) ** 1.3;
    const dayStartMs = getDayStart(nowMs, LATEST_DECISION_DAY_OFFSET - Math.floor(age * dayCount));
    const decidedAt = dayStartMs + (CAPTURE_HOURS[index % CAPTURE_HOURS.length] ?? 0) * HOUR_MS;
    const url = index % 2 === 0 ? `https://shop.example/items/${index}` : null;
    const buildDecidedHold = index % 4 === 2 ? buildBoughtHold : buildSkippedHold;
    return buildDecidedHold({ title, price, category, note, url, decidedAt });
  });
}
