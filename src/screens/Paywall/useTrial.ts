import { getTrial, type Trial } from '../../domain/plan/getTrial';
import { useMinuteClock } from '../../libs/hooks/useClockValue';
import type { Plan } from '../../services/billing.service';

/** Returns the trial that purchasing `plan` now would start. */
export function useTrial(plan: Plan): Trial | null {
  return getTrial(plan.trialPeriod, useMinuteClock());
}
