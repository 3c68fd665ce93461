import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppData, DataChange } from '../domain/appData';
import { refreshHoldStatuses } from '../domain/hold/holdStatus';
import { reconcileData } from '../domain/reconcileData';
import { createSuccess } from '../domain/result';
import type { Services } from '../services/services';
import { createRepository } from '../storage/repository';
import { createInitialState, type AppState } from './appState';
import { deleteOrphanedPhotos, deleteUnreferencedPhotos } from './photoCleanup';
import { validateChangedRecords } from './validateChangedRecords';

interface UpdateOptions {
  /** The rule's new records have passed the stored schema already, as those of an import have. */
  isValidated?: boolean;
}

/** The dependencies of actions. The asynchronous methods run one at a time, in call order. */
export interface StoreContext {
  services: Services;
  state: StoreApi<AppState>;
  getData(): AppData;
  /** Reads the stored data unless that has already succeeded. Resolves to whether it is loaded. */
  loadData(): Promise<boolean>;
  /**
   * Applies a domain rule to the latest data, writes the result, then publishes it. Rejects, and
   * changes nothing, when the data is not loaded, a record is invalid or the write fails.
   */
  updateData(
    applyRule: (data: AppData, nowMs: number) => DataChange,
    options?: UpdateOptions,
  ): Promise<DataChange>;
  /** Overwrites the stored data, even when it is unreadable. Only for a confirmed deletion. */
  replaceData(createData: (data: AppData) => AppData): Promise<void>;
  /** Statuses follow from the clock, so they are published now and stored with the next write. */
  refreshStatuses(): Promise<void>;
}

export function createStoreContext(services: Services): StoreContext {
  const { appInfo, clock, keyValueStorage, photoStorage } = services;
  const repository = createRepository(keyValueStorage);
  const state = createStore<AppState>(() => createInitialState(appInfo.localeCurrency));
  const mutex = new Mutex();

  const getData = (): AppData => state.getState().data;
  const isLoaded = (): boolean => state.getState().loadStatus === 'loaded';

  function publishStatuses(nowMs: number): void {
    const data = getData();
    const holds = refreshHoldStatuses(data.holds, nowMs);
    if (holds !== data.holds) {
      state.setState({ data: { ...data, holds } });
    }
  }

  async function readStoredData(): Promise<boolean> {
    const result = await repository.loadData();
    if (!result.ok) {
      state.setState({ loadStatus: result.error });
      return false;
    }
    const data = result.value ?? getData();
    // This runs before any screen can add a photo, so it cannot delete one that is about to be used.
    await deleteUnreferencedPhotos(photoStorage, data);
    const holds = refreshHoldStatuses(data.holds, clock.getNowMs());
    state.setState({ loadStatus: 'loaded', data: { ...data, holds } });
    return true;
  }

  async function commitData(data: AppData, { isValidated }: UpdateOptions = {}): Promise<void> {
    const previousData = getData();
    if (!isValidated) {
      validateChangedRecords(previousData, data);
    }
    await repository.saveData(data);
    state.setState({ loadStatus: 'loaded', data });
    await deleteOrphanedPhotos(photoStorage, previousData, data);
  }

  return {
    services,
    state,
    getData,
    loadData: () => mutex.runExclusive(() => isLoaded() || readStoredData()),
    updateData: (applyRule, options) =>
      mutex.runExclusive(async () => {
        if (!isLoaded()) {
          throw new Error(`loadStatus must be "loaded", received "${state.getState().loadStatus}"`);
        }
        const nowMs = clock.getNowMs();
        publishStatuses(nowMs);
        const change = applyRule(getData(), nowMs);
        if (!change.ok) {
          return change;
        }
        const data = reconcileData(change.value, nowMs);
        await commitData(data, options);
        return createSuccess(data);
      }),
    replaceData: createData => mutex.runExclusive(() => commitData(createData(getData()))),
    refreshStatuses: () => mutex.runExclusive(() => publishStatuses(clock.getNowMs())),
  };
}
