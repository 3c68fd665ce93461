import type { AppData } from '../appData';
import { findById } from '../records';
import type { SharePayload } from '../share/sharePayload';
import { applySharedText } from './autofill';
import { createEmptyDraft } from './createDraft';
import type { HoldDraft } from './holdDraft';

/**
 * Returns the draft that Capture opens by itself: one that was interrupted, or else one for the
 * oldest share that has neither a draft nor a hold.
 */
export function getPendingDraft(
  data: AppData,
  sharePayloads: SharePayload[],
  locale: string,
): HoldDraft | null {
  const interruptedDraft = data.drafts.find(draft => !draft.isDeferred);
  if (interruptedDraft !== undefined) {
    return interruptedDraft;
  }
  const payload = sharePayloads.find(
    ({ id }) => findById(data.drafts, id) === null && findById(data.holds, id) === null,
  );
  return payload === undefined
    ? null
    : applySharedText(createEmptyDraft(payload.id, data), payload, locale);
}
