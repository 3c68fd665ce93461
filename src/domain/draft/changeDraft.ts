import type { AppData } from '../appData';
import { getDefaultGoalId } from '../goal/goalAssignment';
import { findById } from '../records';
import { createEditDraft } from './createDraft';
import { DRAFT_FIELDS, type DraftField, type DraftValues, type HoldDraft } from './holdDraft';

export function isFieldTouched(draft: HoldDraft, field: DraftField): boolean {
  return draft.touchedFields.includes(field);
}

export function applyUserValues(draft: HoldDraft, values: Partial<DraftValues>): HoldDraft {
  return {
    ...draft,
    ...values,
    touchedFields: DRAFT_FIELDS.filter(field => field in values || isFieldTouched(draft, field)),
    priceSource: 'priceText' in values || 'currency' in values ? 'user' : draft.priceSource,
  };
}

/** Sets only the fields that the user has not touched. */
export function applyAutofillValues(draft: HoldDraft, values: Partial<DraftValues>): HoldDraft {
  const touchedValues = Object.fromEntries(draft.touchedFields.map(field => [field, draft[field]]));
  return { ...draft, ...values, ...touchedValues };
}

export function preselectGoal(draft: HoldDraft, data: AppData): HoldDraft {
  return applyAutofillValues(draft, { goalId: getDefaultGoalId(data, draft.currency) });
}

/** True when closing the form would lose something. */
export function hasUnsavedChanges(draft: HoldDraft, data: AppData, locale: string): boolean {
  const editedHold = draft.mode === 'edit' ? findById(data.holds, draft.id) : null;
  if (editedHold === null) {
    const { title, priceText, urlText, note, imagePath } = draft;
    return imagePath !== null || (title + priceText + urlText + note).trim() !== '';
  }
  const savedValues = createEditDraft(editedHold, locale);
  return DRAFT_FIELDS.some(field => draft[field] !== savedValues[field]);
}
