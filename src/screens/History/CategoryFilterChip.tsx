import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCategoryIcon } from '../../components/categoryIcons';
import { Chip } from '../../components/Chip';
import type { CategoryFilter } from '../../domain/history/history';
import { formatCategoryName } from '../../libs/format/formatNames';
import { useFormatter } from '../../libs/hooks/useFormatter';

interface CategoryFilterChipProps {
  filter: CategoryFilter;
  onRemove: () => void;
}

export function CategoryFilterChip({ filter, onRemove }: CategoryFilterChipProps): ReactElement {
  const { t } = useTranslation('history');
  const { formatDateTime } = useFormatter();
  const label = t('categoryFilter', {
    category: formatCategoryName(filter.category),
    start: formatDateTime(filter.startMs, { month: 'short', day: 'numeric' }),
    end: formatDateTime(filter.endMs - 1, { month: 'short', day: 'numeric' }),
  });
  return (
    <View style={styles.container}>
      <Chip
        label={label}
        accessibilityLabel={t('removeFilter', { filter: label })}
        icon={getCategoryIcon(filter.category)}
        trailingIcon="close"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 6, alignItems: 'flex-start' },
});
