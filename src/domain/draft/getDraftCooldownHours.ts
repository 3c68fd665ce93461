import type { AppData } from '../appData';
import { canEditCooldown } from '../hold/holdEditing';
import { findById } from '../records';
import { getAllowedCooldownHours } from '../tier/tierRules';
import type { HoldDraft } from './holdDraft';

/** Returns the cooldown that Save applies. The entitlement can expire after one was selected. */
export function getDraftCooldownHours(draft: HoldDraft, { holds, settings }: AppData): number {
  const hold = findById(holds, draft.id);
  if (hold === null) {
    return getAllowedCooldownHours(settings, draft.cooldownHours);
  }
  return canEditCooldown(hold, settings) ? draft.cooldownHours : hold.cooldownHours;
}
