import type { DataChange } from '../../domain/appData';
import type { GoalInput } from '../../domain/goal/goal';
import {
  archiveGoal,
  createGoal,
  deleteGoal,
  editGoal,
  restoreGoal,
  type NewGoal,
} from '../../domain/goal/goalEditing';
import type { StoreContext } from '../storeContext';

export interface GoalActions {
  createGoal(newGoal: NewGoal): Promise<DataChange>;
  editGoal(goalId: string, input: GoalInput): Promise<DataChange>;
  archiveGoal(goalId: string): Promise<DataChange>;
  restoreGoal(goalId: string): Promise<DataChange>;
  deleteGoal(goalId: string): Promise<DataChange>;
}

export function createGoalActions({ updateData }: StoreContext): GoalActions {
  return {
    createGoal: newGoal => updateData((data, nowMs) => createGoal(data, newGoal, nowMs)),
    editGoal: (id, input) => updateData((data, nowMs) => editGoal(data, id, input, nowMs)),
    archiveGoal: id => updateData((data, nowMs) => archiveGoal(data, id, nowMs)),
    restoreGoal: id => updateData((data, nowMs) => restoreGoal(data, id, nowMs)),
    deleteGoal: id => updateData(data => deleteGoal(data, id)),
  };
}
