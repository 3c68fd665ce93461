import { v4 as createUuid } from 'uuid';
import type { Hold } from '../../domain/hold/hold';
import {
  getUsablePrice,
  isNewLowPrice,
  recordPriceCheck,
} from '../../domain/priceCheck/priceCheckResult';
import { listDuePriceChecks, type LinkedHold } from '../../domain/priceCheck/priceCheckSchedule';
import { FETCH_TIMEOUT_MS } from '../../services/pageFetcher.service';
import { fetchProduct } from '../fetchProduct';
import { buildPriceDropNotification } from '../notificationContent';
import type { StoreContext } from '../storeContext';

const CONCURRENT_CHECK_COUNT = 3;

export interface PriceCheckActions {
  /** Checks the holds that are due. Starts no request that could run past `deadlineMs`. */
  checkPrices(deadlineMs?: number): Promise<void>;
}

export function createPriceCheckActions(context: StoreContext): PriceCheckActions {
  const { services, getData, updateData } = context;
  const { clock, notifier } = services;
  const inFlightHoldIds = new Set<string>();

  async function recordPrice(checkedHold: Hold, price: number | null): Promise<void> {
    const previousPricePoints = getData().pricePoints;
    const change = await updateData((data, nowMs) =>
      recordPriceCheck(data, { checkedHold, price, pricePointId: createUuid() }, nowMs),
    );
    const { settings } = getData();
    const shouldAlert = price !== null && isNewLowPrice(checkedHold, price, previousPricePoints);
    if (change.ok && shouldAlert && settings.notifyPriceDrop) {
      await notifier.displayNotification(
        buildPriceDropNotification(checkedHold, price, settings, services),
      );
    }
  }

  async function checkHold(hold: LinkedHold): Promise<void> {
    inFlightHoldIds.add(hold.id);
    try {
      const product = await fetchProduct(services, hold.url);
      if (product.ok) {
        await recordPrice(hold, getUsablePrice(product.value.price, hold));
      } else if (product.error !== 'offline') {
        await recordPrice(hold, null);
      }
    } finally {
      inFlightHoldIds.delete(hold.id);
    }
  }

  return {
    async checkPrices(deadlineMs = Infinity) {
      const attemptedHoldIds = new Set<string>();

      async function runWorker(): Promise<void> {
        while (clock.getNowMs() + FETCH_TIMEOUT_MS <= deadlineMs) {
          const hold = listDuePriceChecks(getData(), clock.getNowMs()).find(
            ({ id }) => !attemptedHoldIds.has(id) && !inFlightHoldIds.has(id),
          );
          if (hold === undefined) {
            return;
          }
          attemptedHoldIds.add(hold.id);
          await checkHold(hold);
        }
      }

      await Promise.allSettled(Array.from({ length: CONCURRENT_CHECK_COUNT }, runWorker));
    },
  };
}
