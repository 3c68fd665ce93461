import type { Goal } from './goal';

/** Keeps the stored order, except that reached goals follow the ones in progress. */
export function groupGoals(goals: Goal[]): { currentGoals: Goal[]; archivedGoals: Goal[] } {
  return {
    currentGoals: goals
      .filter(goal => !goal.archived)
      .sort(
        (first, second) => Number(first.reachedAt !== null) - Number(second.reachedAt !== null),
      ),
    archivedGoals: goals.filter(goal => goal.archived),
  };
}
