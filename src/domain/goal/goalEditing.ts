import type { AppData, DataChange } from '../appData';
import { applyUserChange, findById, removeById, upsertById } from '../records';
import { createFailure, createSuccess } from '../result';
import { canAddGoal } from '../tier/tierRules';
import type { Goal, GoalInput } from './goal';
import { assignGoalToHolds } from './goalAssignment';

export interface NewGoal extends GoalInput, Pick<Goal, 'id' | 'currency'> {
  /** Also assigns the goal to the active holds in its currency that have none. */
  shouldAssignHolds?: boolean;
}

/** Does nothing when the id exists, so a double tap creates one goal. */
export function createGoal(data: AppData, newGoal: NewGoal, nowMs: number): DataChange {
  if (findById(data.goals, newGoal.id) !== null) {
    return createSuccess(data);
  }
  if (!canAddGoal(data)) {
    return createFailure('goalLimit');
  }
  const { shouldAssignHolds, ...goalFields } = newGoal;
  const goal: Goal = {
    ...goalFields,
    creditedMinor: 0,
    reachedAt: null,
    archived: false,
    createdAt: nowMs,
    updatedAt: nowMs,
  };
  const holds = shouldAssignHolds ? assignGoalToHolds(data.holds, goal, nowMs) : data.holds;
  return createSuccess({ ...data, holds, goals: [...data.goals, goal] });
}

export function editGoal(data: AppData, id: string, input: GoalInput, nowMs: number): DataChange {
  const { name, emoji, targetMinor } = input;
  return changeGoal(data, id, { name, emoji, targetMinor }, nowMs);
}

export function archiveGoal(data: AppData, id: string, nowMs: number): DataChange {
  return changeGoal(data, id, { archived: true }, nowMs);
}

export function restoreGoal(data: AppData, id: string, nowMs: number): DataChange {
  if (findById(data.goals, id)?.archived && !canAddGoal(data)) {
    return createFailure('goalLimit');
  }
  return changeGoal(data, id, { archived: false }, nowMs);
}

export function deleteGoal(data: AppData, id: string): DataChange {
  return createSuccess({ ...data, goals: removeById(data.goals, id) });
}

function changeGoal(data: AppData, id: string, changes: Partial<Goal>, nowMs: number): DataChange {
  const goal = findById(data.goals, id);
  if (goal === null) {
    return createFailure('notFound');
  }
  const goals = upsertById(data.goals, applyUserChange(goal, changes, nowMs));
  return createSuccess({ ...data, goals });
}
