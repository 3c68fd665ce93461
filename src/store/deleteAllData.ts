import { createEmptyData } from '../domain/appData';
import type { AppStore } from './appStore';
import { deleteUnreferencedPhotos } from './photoCleanup';

/** Deletes everything except the cached entitlement, also when the stored data is unreadable. */
export async function deleteAllData(store: AppStore): Promise<void> {
  const { appInfo, browser, fileTransfer, photoStorage } = store.services;
  // No later launch repeats these, so they run while a failure can still be shown and retried.
  await Promise.all([
    store.actions.clearShareQueue(),
    fileTransfer.deleteTemporaryFiles(),
    browser.clearData(),
  ]);
  await store.replaceData(({ settings: { isPlus, entitlementCheckedAt } }) => {
    const emptyData = createEmptyData(appInfo.localeCurrency);
    return { ...emptyData, settings: { ...emptyData.settings, isPlus, entitlementCheckedAt } };
  });
  await deleteUnreferencedPhotos(photoStorage, store.getData());
  await store.synchronizeAll();
}
