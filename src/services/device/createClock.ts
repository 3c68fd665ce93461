import { SECOND_MS } from '../../domain/time/duration';
import type { Clock } from '../clock.service';

/** All listeners share one interval, so countdowns update in the same render. */
export function createClock(): Clock {
  const listeners = new Set<() => void>();
  let intervalId: ReturnType<typeof setInterval> | undefined;

  return {
    getNowMs: () => Date.now(),
    onTick(listener) {
      if (listeners.size === 0) {
        intervalId = setInterval(() => listeners.forEach(notify => notify()), SECOND_MS);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearInterval(intervalId);
        }
      };
    },
  };
}
