import { formatPriceInput } from '../money/formatAmount';
import { parsePriceInput, type PriceInputError } from '../money/parsePriceInput';
import { createFailure, createSuccess, type Result } from '../result';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { MAX_GOAL_NAME_LENGTH, type Goal, type GoalInput } from './goal';
import { isSingleEmoji } from './goalEmoji';

/** The goal form's fields as typed. */
export interface GoalFormValues {
  name: string;
  targetText: string;
  emojiText: string;
  currency: string;
}

export interface GoalFormErrors {
  name?: 'empty' | 'tooLong';
  target?: PriceInputError;
  emoji?: 'invalid';
}

export function createEmptyGoalForm(currency: string): GoalFormValues {
  return { name: '', targetText: '', emojiText: '', currency };
}

export function createEditGoalForm(goal: Goal, locale: string): GoalFormValues {
  const { name, emoji, targetMinor, currency } = goal;
  const targetText = formatPriceInput(targetMinor, currency, locale);
  return { name, targetText, emojiText: emoji ?? '', currency };
}

export function validateGoalForm(
  values: GoalFormValues,
  locale: string,
): Result<GoalInput, GoalFormErrors> {
  const name = collapseWhitespace(values.name);
  const target = parsePriceInput(values.targetText, values.currency, locale);
  const emoji = values.emojiText.trim();

  const errors: GoalFormErrors = {};
  if (name === '' || name.length > MAX_GOAL_NAME_LENGTH) {
    errors.name = name === '' ? 'empty' : 'tooLong';
  }
  if (emoji !== '' && !isSingleEmoji(emoji)) {
    errors.emoji = 'invalid';
  }
  if (!target.ok) {
    return createFailure({ ...errors, target: target.error });
  }
  if (Object.keys(errors).length > 0) {
    return createFailure(errors);
  }
  return createSuccess({
    name,
    emoji: emoji === '' ? null : emoji,
    targetMinor: target.amountMinor,
  });
}
