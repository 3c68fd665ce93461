import { isCategory, type AnalyticsCategory } from '../domain/hold/analyticsCategory';
import type { Category } from '../domain/hold/hold';
import type { IconName } from './Icon';

const CATEGORY_ICONS: Record<Category, IconName> = {
  clothes: 'shirt-outline',
  tech: 'laptop-outline',
  home: 'bed-outline',
  beauty: 'sparkles-outline',
  hobbies: 'game-controller-outline',
  food: 'restaurant-outline',
  travel: 'airplane-outline',
  other: 'bag-handle-outline',
};

export function getCategoryIcon(category: AnalyticsCategory | null): IconName {
  if (category === null) {
    return CATEGORY_ICONS.other;
  }
  return isCategory(category) ? CATEGORY_ICONS[category] : 'pricetag-outline';
}
