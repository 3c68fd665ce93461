import type { Goal } from '../../domain/goal/goal';
import { isCategory, type AnalyticsCategory } from '../../domain/hold/analyticsCategory';
import { i18n } from '../i18n/i18n';

export function formatGoalName({ emoji, name }: Goal): string {
  return emoji === null ? name : `${emoji} ${name}`;
}

export function formatCategoryName(category: AnalyticsCategory): string {
  return isCategory(category) ? i18n.t(`categories.${category}`) : category;
}
