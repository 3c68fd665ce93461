import { HOURS_PER_DAY } from './duration';

/** Returns local midnight of the day that is `dayOffset` calendar days after `timeMs`. */
export function getDayStart(timeMs: number, dayOffset: number = 0): number {
  // `setHours` counts wall-clock hours, so every day has 24 of them.
  return new Date(timeMs).setHours(dayOffset * HOURS_PER_DAY, 0, 0, 0);
}

/** Returns the local start of the month that is `monthOffset` months after `timeMs`. */
export function getMonthStart(timeMs: number, monthOffset: number = 0): number {
  const date = new Date(timeMs);
  return new Date(date.getFullYear(), date.getMonth() + monthOffset).getTime();
}
