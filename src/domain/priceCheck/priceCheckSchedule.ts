import type { AppData, DataChange } from '../appData';
import { changeHold } from '../hold/changeHold';
import type { Hold } from '../hold/hold';
import { createFailure, createSuccess } from '../result';
import { getTier } from '../tier/tierRules';
import { HOUR_MS } from '../time/duration';

const PRICE_CHECK_INTERVAL_MS = 12 * HOUR_MS;

export type LinkedHold = Hold & { url: string };

export function setPriceAlert(
  data: AppData,
  holdId: string,
  priceAlertOn: boolean,
  nowMs: number,
): DataChange {
  if (priceAlertOn && !getTier(data.settings).hasPriceAlerts) {
    return createFailure('plusRequired');
  }
  return changeHold(data, holdId, nowMs, () => createSuccess({ priceAlertOn }));
}

/** Returns the holds whose price is due for a check, longest unchecked first. */
export function listDuePriceChecks({ holds, settings }: AppData, nowMs: number): LinkedHold[] {
  if (!getTier(settings).hasPriceAlerts) {
    return [];
  }
  // A time in the future was written under a wrong clock, so it counts as never checked.
  const getLastCheckTime = ({ lastCheckedAt }: Hold): number =>
    lastCheckedAt === null || lastCheckedAt > nowMs ? 0 : lastCheckedAt;
  return holds
    .filter(canWatchPrice)
    .filter(hold => hold.priceAlertOn && nowMs - getLastCheckTime(hold) >= PRICE_CHECK_INTERVAL_MS)
    .sort((first, second) => getLastCheckTime(first) - getLastCheckTime(second));
}

export function canWatchPrice(hold: Hold): hold is LinkedHold {
  return hold.status === 'waiting' && hold.url !== null;
}
