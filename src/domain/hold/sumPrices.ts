import type { Hold } from './hold';

/** `holds` must have one currency. */
export function sumPrices(holds: Hold[]): number {
  return holds.reduce((totalMinor, hold) => totalMinor + hold.price, 0);
}
