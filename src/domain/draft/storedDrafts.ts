import type { AppData, DataChange } from '../appData';
import type { Hold } from '../hold/hold';
import { isActiveHold } from '../hold/holdStatus';
import { findById, removeById, removeMatching, upsertById } from '../records';
import { createSuccess } from '../result';
import type { HoldDraft } from './holdDraft';

export function storeDraft(data: AppData, draft: HoldDraft): DataChange {
  return createSuccess({ ...data, drafts: upsertById(data.drafts, draft) });
}

export function deleteDraft(data: AppData, id: string): DataChange {
  return createSuccess({ ...data, drafts: removeById(data.drafts, id) });
}

/** A new-hold draft is obsolete once its hold exists, and an edit once its hold is not active. */
export function removeObsoleteDrafts(drafts: HoldDraft[], holds: Hold[]): HoldDraft[] {
  return removeMatching(drafts, draft => {
    const hold = findById(holds, draft.id);
    return draft.mode === 'create' ? hold !== null : hold === null || !isActiveHold(hold);
  });
}
