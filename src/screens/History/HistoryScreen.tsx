import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DoubleTapBlocker } from '../../components/DoubleTapBlocker';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenBody } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import {
  filterHistory,
  groupHistoryByDay,
  type HistoryDay,
  type HistoryFilter,
} from '../../domain/history/history';
import { useAppData } from '../../libs/hooks/useAppStore';
import { SCREEN_MARGIN } from '../../libs/theme';
import type { LabelledCategoryFilter, TabScreenProps } from '../../navigation/routes';
import { CategoryFilterChip } from './CategoryFilterChip';
import { HistoryDayHeader } from './HistoryDayHeader';
import { HistoryRow } from './HistoryRow';

const DECISION_FILTERS = ['all', 'skipped', 'bought'] as const;

export function HistoryScreen({ navigation, route }: TabScreenProps<'History'>): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const holds = useAppData(data => data.holds);
  const days = useMemo(() => groupHistoryByDay(holds), [holds]);
  const decisionCount = days.reduce((count, day) => count + day.holds.length, 0);
  const categoryFilter = route.params?.categoryFilter;
  return (
    <Screen extendsToBottom>
      <TabHeader title={t('common:tabs.History')} />
      {days.length === 0 ? (
        <ScreenBody>
          <EmptyState icon="time-outline" title={t('empty.title')} message={t('empty.message')} />
        </ScreenBody>
      ) : (
        <FilteredHistory
          // A new category filter also resets the search and the tabs.
          key={JSON.stringify(categoryFilter)}
          days={days}
          categoryFilter={categoryFilter}
          onRemoveCategoryFilter={() => navigation.setParams({ categoryFilter: undefined })}
        />
      )}
      {/* Undo removes its row, which moves the next row's Undo to the same position. */}
      <DoubleTapBlocker key={decisionCount} />
    </Screen>
  );
}

interface FilteredHistoryProps {
  days: HistoryDay[];
  categoryFilter?: LabelledCategoryFilter;
  onRemoveCategoryFilter: () => void;
}

function FilteredHistory({
  days,
  categoryFilter,
  onRemoveCategoryFilter,
}: FilteredHistoryProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const [query, setQuery] = useState('');
  const [decision, setDecision] = useState<HistoryFilter['decision']>(
    categoryFilter ? 'skipped' : 'all',
  );
  const items = useMemo(
    () =>
      filterHistory(days, { decision, query, categoryFilter }).flatMap(day => [day, ...day.holds]),
    [days, decision, query, categoryFilter],
  );

  function clearFilters(): void {
    setQuery('');
    setDecision('all');
    onRemoveCategoryFilter();
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField label={t('common:search.label')} query={query} onChange={setQuery} />
        <UnderlineTabs
          tabs={DECISION_FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
          selectedValue={decision}
          onSelect={setDecision}
        />
        {categoryFilter && (
          <CategoryFilterChip filter={categoryFilter} onRemove={onRemoveCategoryFilter} />
        )}
      </View>
      {items.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon="search-outline"
            title={t('noMatch.title')}
            message={t('noMatch.message')}
          >
            <Button label={t('noMatch.showAll')} variant="secondary" onPress={clearFilters} />
          </EmptyState>
        </ScreenBody>
      ) : (
        <FlashList
          // Each result starts at its top.
          key={`${decision}:${query}`}
          data={items}
          keyExtractor={item => ('holds' in item ? String(item.startMs) : item.id)}
          getItemType={item => ('holds' in item ? 'day' : 'hold')}
          renderItem={({ item }) =>
            'holds' in item ? <HistoryDayHeader day={item} /> : <HistoryRow hold={item} />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SCREEN_MARGIN },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
