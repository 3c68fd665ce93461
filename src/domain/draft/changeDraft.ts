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

/** A page's image can reach the hold while Edit is already open without it. */
export function includeLatePhoto(draft: HoldDraft, { holds }: AppData): HoldDraft {
  const imagePath = draft.imagePath ?? findById(holds, draft.id)?.imagePath ?? null;
  return applyAutofillValues(draft, { imagePath });
}

/** True when closing the form would lose something. */
export function hasUnsavedChanges(draft: HoldDraft, data: AppData, locale: string): boolean {
  const editedHold = draft.mode === 'edit' ? findById(data.holds, draft.id) : null;
  if (editedHold === null) {
    const { title, priceText, urlText, note, imagePath } = draft;
    return imagePath !== null || (title + priceText + urlText + note).trim() !== '';
  }
  const savedValues = createEditDraft(editedHold, locale);
  const values = includeLatePhoto(draft, data);
  return DRAFT_FIELDS.some(field => values[field] !== savedValues[field]);
}
