import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { formatCategoryName } from '../../libs/format/formatNames';
import type { LabelledCategoryFilter } from '../../navigation/routes';

interface CategoryFilterChipProps {
  filter: LabelledCategoryFilter;
  onRemove: () => void;
}

export function CategoryFilterChip({ filter, onRemove }: CategoryFilterChipProps): ReactElement {
  const { t } = useTranslation('history');
  const label = t('categoryFilter', {
    category: formatCategoryName(filter.category),
    range: filter.rangeLabel,
  });
  return (
    <View style={styles.container}>
      <Chip
        label={label}
        accessibilityLabel={t('removeFilter', { filter: label })}
        trailingIcon="close"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 6, alignItems: 'flex-start' },
});
