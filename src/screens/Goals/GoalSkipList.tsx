import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomInset } from '../../components/BottomInset';
import { HoldRow } from '../../components/HoldRow';
import { ScrollDividers } from '../../components/ScrollDividers';
import { SectionHeader } from '../../components/SectionHeader';
import type { Goal } from '../../domain/goal/goal';
import { listCreditedHolds } from '../../domain/goal/goalCredit';
import { useAppData } from '../../libs/hooks/useAppStore';
import { useClippedEdges } from '../../libs/hooks/useClippedEdges';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { SCREEN_MARGIN } from '../../libs/theme';

interface GoalSkipListProps {
  goal: Goal;
  /** Scroll with the list, above it. */
  children: ReactNode;
}

/** The skips that count toward `goal`, latest first. */
export function GoalSkipList({ goal, children }: GoalSkipListProps): ReactElement {
  const { t } = useTranslation('goals');
  const { formatDate } = useFormatter();
  const holds = useAppData(data => data.holds);
  const { edges, scrollHandlers } = useClippedEdges();
  const skips = useMemo(() => listCreditedHolds(goal, holds).reverse(), [goal, holds]);
  return (
    <ScrollDividers edges={edges}>
      <FlashList
        {...scrollHandlers}
        data={skips}
        keyExtractor={hold => hold.id}
        renderItem={({ item }) => <HoldRow hold={item} caption={formatDate(item.decidedAt)} />}
        ListHeaderComponent={
          <View>
            {children}
            {skips.length > 0 && (
              <SectionHeader title={t('detail.skips')} detail={String(skips.length)} />
            )}
          </View>
        }
        ListEmptyComponent={
          goal.archived ? null : (
            <View style={styles.empty}>
              <AppText weight="semibold" isCentered>
                {t('detail.noSkips')}
              </AppText>
              <AppText variant="caption" color="textMuted" isCentered>
                {t('detail.noSkipsHint')}
              </AppText>
            </View>
          )
        }
        ListFooterComponent={BottomInset}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </ScrollDividers>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  empty: { paddingHorizontal: 16, paddingVertical: 32, gap: 4 },
});
