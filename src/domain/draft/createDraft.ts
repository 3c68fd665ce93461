import type { AppData } from '../appData';
import { getDefaultGoalId } from '../goal/goalAssignment';
import type { Hold } from '../hold/hold';
import { formatPriceInput } from '../money/formatAmount';
import { getAllowedCooldownHours } from '../tier/tierRules';
import { DRAFT_FIELDS, type HoldDraft } from './holdDraft';

export function createEmptyDraft(id: string, data: AppData): HoldDraft {
  const { currency, defaultCooldownHours } = data.settings;
  return {
    id,
    mode: 'create',
    title: '',
    priceText: '',
    currency,
    urlText: '',
    note: '',
    category: null,
    imagePath: null,
    goalId: getDefaultGoalId(data, currency),
    cooldownHours: getAllowedCooldownHours(data.settings, defaultCooldownHours),
    touchedFields: [],
    priceSource: 'user',
    autofillUrl: null,
    isDeferred: false,
  };
}

export function createEditDraft(hold: Hold, locale: string): HoldDraft {
  return {
    id: hold.id,
    mode: 'edit',
    title: hold.title,
    priceText: formatPriceInput(hold.price, hold.currency, locale),
    currency: hold.currency,
    urlText: hold.url ?? '',
    note: hold.note ?? '',
    category: hold.category,
    imagePath: hold.imagePath,
    goalId: hold.goalId,
    cooldownHours: hold.cooldownHours,
    // Saved values are the user's own, so a new link can supply only a missing photo.
    touchedFields: DRAFT_FIELDS.filter(field => field !== 'imagePath' || hold.imagePath !== null),
    priceSource: 'user',
    autofillUrl: hold.url,
    isDeferred: false,
  };
}
