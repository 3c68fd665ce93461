import type { Unsubscribe } from './unsubscribe';

export type AppStateStatus = 'active' | 'background';

export interface AppStateMonitor {
  onChange(listener: (status: AppStateStatus) => void): Unsubscribe;
}
