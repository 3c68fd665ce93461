import type { AppData } from '../appData';
import type { Hold } from '../hold/hold';
import { isActiveHold } from '../hold/holdStatus';
import { applyUserChange } from '../records';
import type { Goal } from './goal';
import { canCreditGoal } from './goalCredit';

/** Returns the most recently used unreached goal in `currency`. Creating a goal counts as a use. */
export function getDefaultGoalId({ goals, holds }: AppData, currency: string): string | null {
  const candidates = goals
    .filter(goal => !goal.archived && goal.reachedAt === null && canCreditGoal(goal, currency))
    .map(goal => ({ id: goal.id, lastUsedAt: getLastUseTime(goal, holds) }))
    .sort((first, second) => first.lastUsedAt - second.lastUsedAt);
  return candidates.at(-1)?.id ?? null;
}

function getLastUseTime(goal: Goal, holds: Hold[]): number {
  return holds
    .filter(hold => hold.goalId === goal.id)
    .reduce((latestMs, hold) => Math.max(latestMs, hold.createdAt), goal.createdAt);
}

/** True when a new goal in `currency` can be assigned to `hold`. */
export function isAssignableHold(hold: Hold, currency: string): boolean {
  return isActiveHold(hold) && hold.goalId === null && hold.currency === currency;
}

/** Assigns `goal` to every assignable hold. Returns the same array when no hold changes. */
export function assignGoalToHolds(holds: Hold[], goal: Goal, nowMs: number): Hold[] {
  const shouldAssign = (hold: Hold): boolean => isAssignableHold(hold, goal.currency);
  return holds.some(shouldAssign)
    ? holds.map(hold =>
        shouldAssign(hold) ? applyUserChange(hold, { goalId: goal.id }, nowMs) : hold,
      )
    : holds;
}

/**
 * Detaches every hold from a deleted goal, and active holds from an archived one. Returns the same
 * array when no hold changes.
 */
export function detachUnavailableGoals(holds: Hold[], goals: Goal[]): Hold[] {
  const goalsById = new Map(goals.map(goal => [goal.id, goal]));
  const shouldDetach = (hold: Hold): boolean => {
    if (hold.goalId === null) {
      return false;
    }
    const goal = goalsById.get(hold.goalId);
    return goal === undefined || (goal.archived && isActiveHold(hold));
  };
  return holds.some(shouldDetach)
    ? holds.map(hold => (shouldDetach(hold) ? { ...hold, goalId: null } : hold))
    : holds;
}
