import { createEmptyData, type AppData } from '../domain/appData';
import type { SharePayload } from '../domain/share/sharePayload';
import type { PermissionStatus } from '../services/permissionStatus';
import type { LoadError } from '../storage/repository';

export interface AppState {
  loadStatus: 'loading' | 'loaded' | LoadError;
  /** Empty until `loadStatus` is `loaded`. */
  data: AppData;
  /** Null until it has been read. */
  notificationPermission: PermissionStatus | null;
  sharePayloads: SharePayload[];
}

export function createInitialState(localeCurrency: string | null): AppState {
  return {
    loadStatus: 'loading',
    data: createEmptyData(localeCurrency),
    notificationPermission: null,
    sharePayloads: [],
  };
}
