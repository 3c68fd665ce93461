import type { Unsubscribe } from './unsubscribe';

export interface Clock {
  getNowMs(): number;
  /** Calls `listener` about once a second. */
  onTick(listener: () => void): Unsubscribe;
}
