import { getReminderId } from '../domain/hold/cooldown';
import type { Hold } from '../domain/hold/hold';
import { findById } from '../domain/records';
import { SECOND_MS } from '../domain/time/duration';
import { withTimeout } from '../libs/utils/withTimeout';
import type { NotificationEvent } from '../services/notifier.service';
import type { AppStore } from './appStore';
import { buildSkipFailureNotification } from './notificationContent';
import { refreshEntitlementAndPrices } from './refreshEntitlementAndPrices';

/** iOS allows about 30 seconds. */
const TASK_TIMEOUT_MS = 28 * SECOND_MS;
/** The remainder of the task's time is for synchronization. */
const PRICE_CHECK_BUDGET_MS = 25 * SECOND_MS;

/** Call it at module level: both handlers can run in a process that has no UI. */
export function registerBackgroundHandlers(store: AppStore): void {
  store.services.notifier.setSkipActionHandler(event => handleSkipAction(store, event));
  store.services.backgroundTask.registerTask(() =>
    withTimeout(runBackgroundTask(store), TASK_TIMEOUT_MS, undefined),
  );
}

async function handleSkipAction(store: AppStore, event: NotificationEvent): Promise<void> {
  if (!(await store.loadData())) {
    return;
  }
  const hold = findById(store.getData().holds, event.holdId);
  // The reminder of a cooldown that has since been extended has a different id.
  if (hold !== null && getReminderId(hold) === event.notificationId) {
    await store.actions.decideHold(hold.id, 'skipped').catch(() => reportSkipFailure(store, hold));
  }
  await store.synchronizeChanges();
}

function reportSkipFailure({ services, getData }: AppStore, hold: Hold): Promise<void> {
  const notification = buildSkipFailureNotification(hold, getData().settings, services);
  return services.notifier.displayNotification(notification);
}

async function runBackgroundTask(store: AppStore): Promise<void> {
  const deadlineMs = store.services.clock.getNowMs() + PRICE_CHECK_BUDGET_MS;
  await withTimeout(loadAndCheckPrices(store, deadlineMs), PRICE_CHECK_BUDGET_MS, undefined);
  await store.synchronizeChanges();
}

async function loadAndCheckPrices(store: AppStore, deadlineMs: number): Promise<void> {
  if (await store.loadData()) {
    await store.refreshStatuses();
    await refreshEntitlementAndPrices(store, deadlineMs);
  }
}
