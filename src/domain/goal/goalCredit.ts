import type { DecidedHold, Hold } from '../hold/hold';
import { isActiveHold, isSkippedHold } from '../hold/holdStatus';
import { sumPrices } from '../hold/sumPrices';
import type { Goal } from './goal';

/** Amounts are never converted, so a skip counts toward a goal only in the goal's currency. */
export function canCreditGoal(goal: Goal, currency: string): boolean {
  return goal.currency === currency;
}

function isCreditableHold(goal: Goal, hold: Hold): boolean {
  return hold.goalId === goal.id && canCreditGoal(goal, hold.currency);
}

/** Returns the skips that count toward `goal`, earliest first. */
export function listCreditedHolds(goal: Goal, holds: Hold[]): DecidedHold[] {
  return holds
    .filter(hold => isCreditableHold(goal, hold))
    .filter(isSkippedHold)
    .sort((first, second) => first.decidedAt - second.decidedAt);
}

/** Returns what `goal` would gain if each of its active holds were skipped. */
export function getPotentialCredit(
  goal: Goal,
  holds: Hold[],
): { holdCount: number; amountMinor: number } {
  const activeHolds = holds.filter(hold => isCreditableHold(goal, hold) && isActiveHold(hold));
  return {
    holdCount: activeHolds.length,
    amountMinor: sumPrices(activeHolds),
  };
}

/** Returns the same array when no goal changes. */
export function recomputeGoalCredits(goals: Goal[], holds: Hold[]): Goal[] {
  const holdsWithGoal = holds.filter(hold => hold.goalId !== null);
  const newGoals = goals.map(goal => recomputeGoalCredit(goal, holdsWithGoal));
  return newGoals.some((goal, index) => goal !== goals[index]) ? newGoals : goals;
}

function recomputeGoalCredit(goal: Goal, holds: Hold[]): Goal {
  let creditedMinor = 0;
  let reachedAt: number | null = null;
  for (const hold of listCreditedHolds(goal, holds)) {
    creditedMinor += hold.price;
    if (reachedAt === null && creditedMinor >= goal.targetMinor) {
      reachedAt = hold.decidedAt;
    }
  }
  const isUnchanged = creditedMinor === goal.creditedMinor && reachedAt === goal.reachedAt;
  return isUnchanged ? goal : { ...goal, creditedMinor, reachedAt };
}

/** Rounds down, so 100 means reached. `additionalMinor` previews a skip, or its reversal. */
export function getGoalPercent(goal: Goal, additionalMinor: number = 0): number {
  const percent = Math.floor(((goal.creditedMinor + additionalMinor) * 100) / goal.targetMinor);
  return Math.min(100, percent);
}

/** True when `skippedHold` is the credit that took `goal` to its target. */
export function isGoalReachedBy(goal: Goal, skippedHold: Hold): boolean {
  return (
    isCreditableHold(goal, skippedHold) &&
    goal.reachedAt !== null &&
    goal.creditedMinor - skippedHold.price < goal.targetMinor
  );
}
