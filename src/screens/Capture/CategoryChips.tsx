import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getCategoryIcon } from '../../components/categoryIcons';
import { Chip } from '../../components/Chip';
import { CATEGORIES, type Category } from '../../domain/hold/hold';
import { formatCategoryName } from '../../libs/format/formatNames';
import { useIsNarrowWindow } from '../../libs/hooks/useIsNarrowWindow';
import { SCREEN_MARGIN } from '../../libs/theme';

interface CategoryChipsProps {
  selectedCategory: Category | null;
  onChange: (category: Category | null) => void;
}

export function CategoryChips({ selectedCategory, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation('capture');
  // The category that the form opens with comes first, where it is visible without scrolling.
  const [categories] = useState(() => [
    ...new Set([selectedCategory ?? CATEGORIES[0], ...CATEGORIES]),
  ]);
  // Leaves part of a fourth chip visible, which shows that the row scrolls.
  const gap = useIsNarrowWindow() ? 4 : 8;

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('category')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.chips, { gap }]}
    >
      {categories.map(category => (
        <Chip
          key={category}
          label={formatCategoryName(category)}
          icon={getCategoryIcon(category)}
          isSelected={category === selectedCategory}
          onPress={() => onChange(category === selectedCategory ? null : category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  chips: { paddingHorizontal: SCREEN_MARGIN },
});
