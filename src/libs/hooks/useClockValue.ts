import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../domain/time/duration';
import { useServices } from './useAppStore';

/** Derives a value from the current time, and re-renders only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.onTick, () => deriveValue(clock.getNowMs()));
}

/** Returns the current time, rounded down to whole minutes counted from `originMs`. */
export function useMinuteClock(originMs: number = 0): number {
  return useClockValue(nowMs => originMs + Math.floor((nowMs - originMs) / MINUTE_MS) * MINUTE_MS);
}
