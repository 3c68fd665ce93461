import { ignoreError } from '../libs/utils/ignoreError';
import type { Unsubscribe } from '../services/unsubscribe';
import type { AppStore } from './appStore';
import { refreshEntitlementAndPrices } from './refreshEntitlementAndPrices';

/** Keeps a loaded store current while the UI is mounted. */
export function startForegroundUpdates(store: AppStore): Unsubscribe {
  const { appState, billing, clock } = store.services;
  const subscriptions = [
    clock.onTick(store.refreshStatuses),
    appState.onChange(status => {
      if (status === 'active') {
        refreshOnForeground(store);
      }
    }),
    billing.onEntitlementChange(entitlement => {
      store.actions.applyEntitlement(entitlement).catch(ignoreError);
    }),
  ];
  refreshOnForeground(store);
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

async function refreshOnForeground(store: AppStore): Promise<void> {
  await store.refreshStatuses();
  await Promise.allSettled([
    store.actions.refreshShareQueue(),
    store.actions.refreshNotificationPermission().finally(store.synchronizeAll),
    refreshEntitlementAndPrices(store),
  ]);
}
