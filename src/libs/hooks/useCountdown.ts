import { getCooldownProgress } from '../../domain/hold/cooldown';
import type { Hold } from '../../domain/hold/hold';
import { formatCountdown } from '../format/formatDuration';
import { useMinuteClock } from './useClockValue';

/** Re-renders once a minute. */
export function useCountdown(hold: Hold): { text: string; progress: number } {
  const nowMs = useMinuteClock(hold.endsAt);
  return { text: formatCountdown(hold.endsAt - nowMs), progress: getCooldownProgress(hold, nowMs) };
}
