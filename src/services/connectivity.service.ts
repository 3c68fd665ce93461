import type { Unsubscribe } from './unsubscribe';

export interface Connectivity {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
