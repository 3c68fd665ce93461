import type { AppData, DataChange, DataChangeError } from '../appData';
import { applyUserChange, findById, upsertById } from '../records';
import { createFailure, createSuccess, type Result } from '../result';
import type { Hold } from './hold';

/** Applies a user's change to one hold, unless `getChanges` refuses it. */
export function changeHold(
  data: AppData,
  holdId: string,
  nowMs: number,
  getChanges: (hold: Hold) => Result<Partial<Hold>, DataChangeError>,
): DataChange {
  const hold = findById(data.holds, holdId);
  if (hold === null) {
    return createFailure('notFound');
  }
  const changes = getChanges(hold);
  if (!changes.ok) {
    return changes;
  }
  const holds = upsertById(data.holds, applyUserChange(hold, changes.value, nowMs));
  return createSuccess({ ...data, holds });
}
