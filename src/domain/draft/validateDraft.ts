import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, type HoldInput } from '../hold/hold';
import { MAX_URL_LENGTH, parseLink } from '../link/parseLink';
import { parsePriceInput, type PriceInputError } from '../money/parsePriceInput';
import { createFailure, createSuccess, type Result } from '../result';
import { collapseWhitespace } from '../text/collapseWhitespace';
import type { DraftValues } from './holdDraft';

export interface DraftErrors {
  title?: 'empty' | 'tooLong';
  price?: PriceInputError;
  url?: 'invalid' | 'tooLong';
  note?: 'tooLong';
}

export function validateDraft(values: DraftValues, locale: string): Result<HoldInput, DraftErrors> {
  const { currency, category, imagePath, goalId, cooldownHours } = values;
  const title = collapseWhitespace(values.title);
  const price = parsePriceInput(values.priceText, currency, locale);
  const url = parseLink(values.urlText);
  const note = values.note.trim();

  const errors: DraftErrors = {};
  if (title === '' || title.length > MAX_TITLE_LENGTH) {
    errors.title = title === '' ? 'empty' : 'tooLong';
  }
  if (url === null && values.urlText.trim() !== '') {
    errors.url = values.urlText.length > MAX_URL_LENGTH ? 'tooLong' : 'invalid';
  }
  if (note.length > MAX_NOTE_LENGTH) {
    errors.note = 'tooLong';
  }
  if (!price.ok) {
    return createFailure({ ...errors, price: price.error });
  }
  if (Object.keys(errors).length > 0) {
    return createFailure(errors);
  }
  return createSuccess({
    title,
    price: price.amountMinor,
    currency,
    url,
    note: note === '' ? null : note,
    category,
    imagePath,
    goalId,
    cooldownHours,
  });
}
