import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import type { Hold } from '../../domain/hold/hold';
import {
  getUsablePrice,
  isNewLowPrice,
  recordPriceCheck,
} from '../../domain/priceCheck/priceCheckResult';
import { listDuePriceChecks, type LinkedHold } from '../../domain/priceCheck/priceCheckSchedule';
import { ignoreError } from '../../libs/utils/ignoreError';
import { FETCH_TIMEOUT_MS } from '../../services/pageFetcher.service';
import { fetchProduct } from '../fetchProduct';
import { buildPriceDropNotification } from '../notificationContent';
import type { StoreContext } from '../storeContext';

const CONCURRENT_CHECK_COUNT = 3;

export interface PriceCheckActions {
  /** Checks the due holds. Starts no request that could run past `deadlineMs`. Never rejects. */
  checkPrices(deadlineMs?: number): Promise<void>;
}

export function createPriceCheckActions(context: StoreContext): PriceCheckActions {
  const { services, getData, updateData } = context;
  const { clock, notifier } = services;
  // An overlapping run waits, and then finds that the checked holds are no longer due.
  const mutex = new Mutex();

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
    const product = await fetchProduct(services, hold.url);
    if (product.ok) {
      await recordPrice(hold, getUsablePrice(product.value.price, hold));
    } else if (product.error !== 'offline') {
      await recordPrice(hold, null);
    }
  }

  /** Reads the due holds again for each request, because the user can change them during a run. */
  async function runWorker(attemptedHoldIds: Set<string>, deadlineMs: number): Promise<void> {
    while (clock.getNowMs() + FETCH_TIMEOUT_MS <= deadlineMs) {
      const dueHolds = listDuePriceChecks(getData(), clock.getNowMs());
      const hold = dueHolds.find(({ id }) => !attemptedHoldIds.has(id));
      if (hold === undefined) {
        return;
      }
      attemptedHoldIds.add(hold.id);
      await checkHold(hold).catch(ignoreError);
    }
  }

  return {
    checkPrices: (deadlineMs = Infinity) =>
      mutex.runExclusive(async () => {
        const attemptedHoldIds = new Set<string>();
        const startWorker = (): Promise<void> => runWorker(attemptedHoldIds, deadlineMs);
        await Promise.all(Array.from({ length: CONCURRENT_CHECK_COUNT }, startWorker));
      }),
  };
}
