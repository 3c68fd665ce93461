import type { Money } from '../money/currency';
import type { Hold } from './hold';

const MINUTES_PER_HOUR = 60;

interface WorkTime {
  count: number;
  unit: 'minutes' | 'hours';
}

/** Returns the price as rounded working time, or null without an hourly pay in its currency. */
export function getWorkTime(hold: Hold, hourlyPay: Money | null): WorkTime | null {
  if (hourlyPay?.currency !== hold.currency) {
    return null;
  }
  const hours = hold.price / hourlyPay.amountMinor;
  const minutes = Math.max(1, Math.round(hours * MINUTES_PER_HOUR));
  return minutes < MINUTES_PER_HOUR
    ? { count: minutes, unit: 'minutes' }
    : { count: Math.round(hours), unit: 'hours' };
}
