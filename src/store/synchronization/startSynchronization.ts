import { Mutex } from 'async-mutex';
import type { StoreContext } from '../storeContext';
import { createNotificationSynchronizer } from './notificationSynchronizer';
import { createWidgetSynchronizer } from './widgetSynchronizer';

/** Neither method rejects: the next run retries the failed operations. */
export interface Synchronization {
  /** Resolves once notifications and the widget reflect the current state. */
  synchronizeChanges(): Promise<void>;
  /** Also resends what has not changed: a force-stop drops alarms, and a new time zone moves them. */
  synchronizeAll(): Promise<void>;
}

/** Derives the scheduled notifications and the widget snapshot from every change of the state. */
export function startSynchronization(context: StoreContext): Synchronization {
  const synchronizers = [
    createNotificationSynchronizer(context),
    createWidgetSynchronizer(context),
  ];
  const mutex = new Mutex();

  async function synchronizeChanges(): Promise<void> {
    if (context.state.getState().loadStatus === 'loaded') {
      await mutex.runExclusive(() =>
        Promise.allSettled(synchronizers.map(synchronizer => synchronizer.synchronize())),
      );
    }
  }

  function synchronizeAll(): Promise<void> {
    synchronizers.forEach(synchronizer => synchronizer.clearCache());
    return synchronizeChanges();
  }

  context.state.subscribe(({ data, notificationPermission }, previous) => {
    if (notificationPermission !== previous.notificationPermission) {
      synchronizeAll();
    } else if (data.holds !== previous.data.holds || data.settings !== previous.data.settings) {
      synchronizeChanges();
    }
  });

  return { synchronizeChanges, synchronizeAll };
}
