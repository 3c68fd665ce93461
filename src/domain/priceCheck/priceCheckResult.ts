import type { AppData, DataChange } from '../appData';
import type { Hold } from '../hold/hold';
import { convertToMinorUnits, isValidAmount } from '../money/minorUnits';
import type { ExtractedPrice } from '../productPage/extractProduct';
import { findById, upsertById } from '../records';
import { createFailure, createSuccess } from '../result';
import { getTier } from '../tier/tierRules';
import type { PricePoint } from './pricePoint';

const MIN_DROP_PERCENT = 1;
const UNREADABLE_FAILURE_COUNT = 3;

interface PriceCheckResult {
  /** The hold as it was when the check started. */
  checkedHold: Hold;
  /** Null when the page gave no usable price. */
  price: number | null;
  pricePointId: string;
}

/** Only a price with high confidence and in the hold's currency is stored or alerts. */
export function getUsablePrice(extractedPrice: ExtractedPrice | null, hold: Hold): number | null {
  if (extractedPrice?.confidence !== 'high' || extractedPrice.currency !== hold.currency) {
    return null;
  }
  const price = convertToMinorUnits(extractedPrice.decimalAmount, hold.currency);
  return isValidAmount(price, hold.currency) ? price : null;
}

/** Refuses a result whose hold was edited, decided or deleted while the page was loading. */
export function recordPriceCheck(
  data: AppData,
  { checkedHold, price, pricePointId }: PriceCheckResult,
  nowMs: number,
): DataChange {
  const hold = findById(data.holds, checkedHold.id);
  if (hold?.updatedAt !== checkedHold.updatedAt) {
    return createFailure('invalidStatus');
  }
  if (!getTier(data.settings).hasPriceAlerts) {
    return createFailure('plusRequired');
  }
  const holds = upsertById(data.holds, {
    ...hold,
    lastCheckedAt: nowMs,
    lastCheckedPrice: price ?? hold.lastCheckedPrice,
    priceCheckFailureCount: price === null ? hold.priceCheckFailureCount + 1 : 0,
  });
  const hasPriceChanged = price !== null && price !== getLastRecordedPrice(hold, data.pricePoints);
  const pricePoints = hasPriceChanged
    ? [...data.pricePoints, { id: pricePointId, holdId: hold.id, price, checkedAt: nowMs }]
    : data.pricePoints;
  return createSuccess({ ...data, holds, pricePoints });
}

/** History starts at the saved price, which an edit can change after a check. */
function getLastRecordedPrice(hold: Hold, pricePoints: PricePoint[]): number | null {
  return pricePoints.some(point => point.holdId === hold.id) ? hold.lastCheckedPrice : hold.price;
}

/** An alert is sent once per new low, so `pricePoints` are those from before this check. */
export function isNewLowPrice(hold: Hold, price: number, pricePoints: PricePoint[]): boolean {
  return (
    isPriceDrop(hold, price) &&
    pricePoints.every(point => point.holdId !== hold.id || price < point.price)
  );
}

/** Returns the latest checked price when it is a drop, unless the page has become unreadable. */
export function getLowerPrice(hold: Hold): number | null {
  const price = hold.lastCheckedPrice;
  return price !== null && isPriceDrop(hold, price) && !isPriceUnreadable(hold) ? price : null;
}

export function isPriceUnreadable(hold: Hold): boolean {
  return hold.priceCheckFailureCount >= UNREADABLE_FAILURE_COUNT;
}

function isPriceDrop(hold: Hold, price: number): boolean {
  return price * 100 <= hold.price * (100 - MIN_DROP_PERCENT);
}
