import type { AppData } from './appData';
import { removeObsoleteDrafts } from './draft/storedDrafts';
import { detachUnavailableGoals } from './goal/goalAssignment';
import { recomputeGoalCredits } from './goal/goalCredit';
import { refreshHoldStatuses } from './hold/holdStatus';

/** Restores the invariants between collections. The store runs it before every write. */
export function reconcileData(data: AppData, nowMs: number): AppData {
  const holds = detachUnavailableGoals(refreshHoldStatuses(data.holds, nowMs), data.goals);
  return {
    ...data,
    holds,
    goals: recomputeGoalCredits(data.goals, holds),
    drafts: removeObsoleteDrafts(data.drafts, holds),
  };
}
