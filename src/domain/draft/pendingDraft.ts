import type { AppData } from '../appData';
import { findById } from '../records';
import type { SharePayload } from '../share/sharePayload';
import { applySharedText } from './autofill';
import { preselectGoal } from './changeDraft';
import { createEmptyDraft } from './createDraft';
import type { HoldDraft } from './holdDraft';

/** Returns the payloads that have neither a stored draft nor a hold, oldest first. */
export function getPendingShares(data: AppData, sharePayloads: SharePayload[]): SharePayload[] {
  return sharePayloads.filter(
    ({ id }) => findById(data.drafts, id) === null && findById(data.holds, id) === null,
  );
}

/** Returns the draft that Capture opens by itself: an interrupted one, or else the oldest share. */
export function getPendingDraft(
  data: AppData,
  sharePayloads: SharePayload[],
  locale: string,
): HoldDraft | null {
  const interruptedDraft = data.drafts.find(draft => !draft.isDeferred);
  if (interruptedDraft !== undefined) {
    return interruptedDraft;
  }
  const [payload] = getPendingShares(data, sharePayloads);
  return payload === undefined
    ? null
    : preselectGoal(applySharedText(createEmptyDraft(payload.id, data), payload, locale), data);
}
